import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {radii, space, tones} from '../../theme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import {iconOfTone} from './toneIcons';

export default function Banner({
  message,
  tone = 'info',
  icon,
  action,
  onClose,
  strip,
  style,
}) {
  const {t} = useTranslation();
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
      <View style={styles.content}>
        <Text weight={500} style={[styles.message, {color: text}]}>
          {message}
        </Text>
        {action && (
          <Button compact variant="text" style={styles.action} {...action} />
        )}
      </View>
      {onClose && (
        <IconButton
          icon={XMarkIcon}
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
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
  // The action moves below a message that needs the room.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingVertical: space.md,
  },
  action: {flexShrink: 1, marginHorizontal: -space.md},
  close: {marginEnd: -space.md},
});
