import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {radii, space, tones} from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import {iconOfTone} from './toneIcons';

export default function Banner({
  message,
  tone = 'info',
  icon,
  action,
  strip,
  style,
}) {
  const {fill, text} = tones[tone];
  const isAlert = tone === 'danger';

  // Phones do not read out an alert merely because it appears.
  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[
        styles.banner,
        !strip && styles.rounded,
        {backgroundColor: fill},
        style,
      ]}>
      <Icon icon={icon ?? iconOfTone(tone)} color={text} />
      <Text weight={500} style={[styles.message, {color: text}]}>
        {message}
      </Text>
      {action && (
        <Button compact variant="text" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
  },
  rounded: {borderRadius: radii.md},
  message: {flex: 1, paddingVertical: space.md},
  action: {maxWidth: '45%', marginEnd: -space.md},
});
