import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Input from '../../../components/ui/Input';
import {fitToText, isDesk} from '../../../platform/composer';
import {sizes} from '../../../theme';

// Safari ends a composition before it reports the key, and marks the key with this code.
const TAKEN_BY_INPUT_METHOD = 229;

const asksToSend = ({key, shiftKey, isComposing, keyCode}) =>
  key === 'Enter' &&
  !shiftKey &&
  !isComposing &&
  keyCode !== TAKEN_BY_INPUT_METHOD;

/** Grows with its text. At a desk Enter sends, unless it confirms a conversion such as Japanese. */
export default function MessageInput({ref, value, onSend, style, ...props}) {
  const input = useRef();
  useImperativeHandle(ref, () => input.current);
  useLayoutEffect(() => fitToText(input.current), [value]);

  function sendOnEnter(event) {
    if (isDesk() && asksToSend(event.nativeEvent)) {
      event.preventDefault();
      onSend();
    }
  }

  return (
    <Input
      ref={input}
      multiline
      // On a phone this would be the most lines, and not the fewest.
      rows={Platform.OS === 'web' ? 1 : undefined}
      autoComplete="off"
      value={value}
      onKeyPress={sendOnEnter}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'center',
    minHeight: sizes.target,
    maxHeight: 132,
    paddingVertical: 11,
  },
});
