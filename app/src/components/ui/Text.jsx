import {Children} from 'react';
import {StyleSheet, Text as NativeText} from 'react-native';
import useDirection from '../../hooks/useDirection';
import {TEXT_START, textProps} from '../../platform/direction';
import {colors} from '../../theme';
import {textStyle} from './textStyle';

const wordsIn = children =>
  Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');

export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  heading,
  userText,
  maxFontSizeMultiplier = 2,
  style,
  children,
  ...props
}) {
  const direction = useDirection();
  const directed = textProps(userText ? undefined : direction);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...(heading && {role: 'heading', 'aria-level': Number(heading)})}
      {...directed}
      {...props}
      style={[
        textStyle(wordsIn(children), variant, weight, maxFontSizeMultiplier),
        {color: colors[color]},
        centered ? styles.centered : styles.fromStart,
        directed.style,
        style,
      ]}>
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // Without a limit, a browser lets one long word push the text out of its parent.
  centered: {maxWidth: '100%', textAlign: 'center'},
  fromStart: {maxWidth: '100%', textAlign: TEXT_START},
});
