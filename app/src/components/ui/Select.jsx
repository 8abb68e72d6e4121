import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import {colors, space} from '../../theme';
import ChoiceSheet from './ChoiceSheet';
import Field, {frameStyles} from './Field';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export default function Select({
  label,
  value,
  options,
  onChange,
  placeholder,
  error,
  hint,
  disabled,
  style,
}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.ui.choose');

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <Field {...{label, error, hint, style}}>
      <Tappable
        label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={open}
        style={[
          frameStyles.frame,
          styles.select,
          Boolean(error) && frameStyles.invalid,
        ]}>
        <Text
          userText
          variant="input"
          color={chosen ? 'text' : 'muted'}
          style={styles.value}>
          {shown}
        </Text>
        <Icon icon={ChevronDownIcon} color={colors.muted} />
      </Tappable>
      <ChoiceSheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={label}
        {...{value, options, onChange}}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  value: {flex: 1},
});
