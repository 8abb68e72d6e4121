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
  style,
  children,
  ...props
}) {
  const direction = useDirection();
  const directed = textProps(userText ? undefined : direction);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && {role: 'heading', 'aria-level': Number(heading)})}
      {...directed}
      {...props}
      style={[
        textStyle(wordsIn(children), variant, weight),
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
  centered: {textAlign: 'center'},
  fromStart: {textAlign: TEXT_START},
});
