import {memo, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {colors, radii, sizes, space} from '../../theme';
import {frameStyles} from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

// Kept apart, so that a key press does not draw it again.
const ClearButton = memo(function ClearButton({onNavy, onChangeText}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={XMarkIcon}
      variant={onNavy ? 'onNavy' : 'plain'}
      label={t('common.ui.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
});

export default function SearchBox({
  label,
  value,
  onChangeText,
  onNavy,
  style,
  ...props
}) {
  const {t} = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const name = label ?? t('common.search');
  const ink = onNavy ? colors.onPrimaryMuted : colors.muted;
  // The button comes a frame after the first key's results.
  const hasButton = useDeferredValue(Boolean(value));
  return (
    <View
      style={[
        styles.box,
        onNavy && styles.onNavy,
        isFocused && (onNavy ? styles.focusedOnNavy : frameStyles.focused),
        style,
      ]}>
      <Icon icon={MagnifyingGlassIcon} color={ink} />
      <Input
        role="searchbox"
        aria-label={name}
        placeholder={name}
        placeholderTextColor={ink}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={onNavy && styles.inputOnNavy}
        {...props}
      />
      {hasButton && <ClearButton onNavy={onNavy} onChangeText={onChangeText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  onNavy: {
    minHeight: 52,
    borderColor: colors.texture,
    backgroundColor: colors.glassSolid,
  },
  focusedOnNavy: {
    borderColor: colors.onPrimary,
    boxShadow: `0 0 0 1px ${colors.onPrimary}`,
  },
  inputOnNavy: {color: colors.onPrimary},
});
