import {Platform, StyleSheet, TextInput} from 'react-native';
import useDirection from '../../hooks/useDirection';
import {inputProps} from '../../platform/direction';
import {colors, radii, sizes, space} from '../../theme';
import {textStyle} from './textStyle';

/** A bare input in the app's type. The frame around it shows the focus. */
export default function Input({
  value,
  placeholder,
  multiline,
  leftToRight,
  style,
  ...props
}) {
  const direction = useDirection();
  const {lineHeight, ...font} = textStyle(value || placeholder, 'input');
  const directed = leftToRight ? inputProps('ltr') : {};
  return (
    <TextInput
      value={value}
      placeholder={placeholder}
      multiline={multiline}
      dataSet={FRAMED}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      {...directed}
      {...props}
      style={[
        styles.input,
        font,
        directed.style,
        // Unlike text, inputs take physical sides on every platform.
        {textAlign: START_SIDES[direction]},
        // On one line, iOS sets text with a line height too low.
        multiline && [styles.lines, {lineHeight}],
        style,
      ]}
    />
  );
}

const START_SIDES = {ltr: 'left', rtl: 'right'};
const FRAMED = {framed: true};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: 0,
    paddingHorizontal: space.md,
    borderRadius: radii.input,
    color: colors.text,
    // A browser would cut a long placeholder in the middle of a letter.
    ...Platform.select({web: {textOverflow: 'ellipsis'}}),
  },
  lines: {
    minHeight: 120,
    maxHeight: 240,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
