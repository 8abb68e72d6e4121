import {getIn, useFormikContext} from 'formik';
import {useEffect} from 'react';
import useErrorText from '../../hooks/useErrorText';
import {useFormContext} from './formContext';

/** Binds a control to the form around it. With `inputRef`, the form can move the focus there. */
export default function useFormField(name, inputRef) {
  const {values, setFieldValue} = useFormikContext();
  const {problemOf, register} = useFormContext();
  const {problemText} = useErrorText();

  useEffect(() => register(name, inputRef), [register, name, inputRef]);

  return {
    value: getIn(values, name),
    error: problemText(problemOf(name)),
    onChange: value => setFieldValue(name, value),
  };
}
