import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import useTime from '../hooks/useTime';
import DayPicker from '../platform/DayPicker';
import {radii, space} from '../theme';
import Field, {frameStyles} from './ui/Field';
import Icon from './ui/Icon';
import IconButton from './ui/IconButton';
import Tappable from './ui/Tappable';
import Text from './ui/Text';
import {BROWSER_INPUT} from './ui/browserInput';

/** An optional calendar date such as `2027-05-18`, which no time zone shifts. */
export default function DayField({label, value, error, hint, onChange}) {
  const {t} = useTranslation();
  const {formatDate, language} = useTime();

  function renderButton(open) {
    const shown = value ? formatDate(value) : t('common.ui.choose');
    return (
      <View style={frameStyles.frame}>
        <Tappable
          label={`${label}: ${shown}`}
          onPress={open}
          style={styles.button}>
          <Icon icon={CalendarDaysIcon} />
          <Text variant="input" color={value ? 'text' : 'muted'}>
            {shown}
          </Text>
        </Tappable>
        {Boolean(value) && (
          <IconButton
            icon={XMarkIcon}
            label={t('common.ui.remove', {label})}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    );
  }

  return (
    <Field {...{label, error, hint}}>
      <DayPicker
        {...{label, value, language, onChange, renderButton}}
        inputStyle={BROWSER_INPUT}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.input,
  },
});
