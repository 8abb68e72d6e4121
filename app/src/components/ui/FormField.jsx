import {useRef} from 'react';
import {useFormContext} from './formContext';
import TextField from './TextField';
import useFormField from './useFormField';

export default function FormField({name, submits, ...props}) {
  const inputRef = useRef(null);
  const {value, error, onChange} = useFormField(name, inputRef);
  const {submit, focusAfter} = useFormContext();
  const enterKey = !props.multiline && {
    enterKeyHint: submits ? 'go' : 'next',
    onSubmitEditing: submits ? submit : () => focusAfter(name),
    // The keyboard stays open. The web knows only the older of these two props.
    submitBehavior: 'submit',
    blurOnSubmit: false,
  };
  return (
    <TextField
      ref={inputRef}
      value={value}
      error={error}
      onChangeText={onChange}
      {...enterKey}
      {...props}
    />
  );
}
