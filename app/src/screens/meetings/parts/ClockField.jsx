import {StyleSheet} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import Field, {frameStyles} from '../../../components/ui/Field';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {BROWSER_INPUT} from '../../../components/ui/browserInput';
import useTime from '../../../hooks/useTime';
import ClockPicker from '../../../platform/ClockPicker';
import {space} from '../../../theme';

/** A reading of a clock, such as `09:30`, in no zone. */
export default function ClockField({label, value, error, onChange}) {
  const {format, language} = useTime('UTC');

  function renderButton(open) {
    const shown = format(`2001-01-01T${value}Z`, 'time');
    return (
      <Tappable
        label={`${label}: ${shown}`}
        onPress={open}
        style={[frameStyles.frame, styles.button]}>
        <Icon icon={ClockIcon} />
        <Text variant="input">{shown}</Text>
      </Tappable>
    );
  }

  return (
    <Field {...{label, error}}>
      <ClockPicker
        {...{label, value, language, onChange, renderButton}}
        inputStyle={BROWSER_INPUT}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {gap: space.sm, paddingHorizontal: space.md},
});
