import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// The picker counts in the device's zone, and noon exists on every day of every zone.
const noonOf = day => (day ? new Date(`${day}T12:00:00`) : new Date());

const dayOf = date =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

/**
 * The system's calendar for a `value` such as `2027-05-18`: a dialog on Android, and in the
 * page on iOS. `renderButton(open)` draws what opens it.
 */
export default function DayPicker({value, language, onChange, renderButton}) {
  const [isOpen, setOpen] = useState(false);
  const picker = {
    value: noonOf(value),
    onValueChange: (_event, date) => onChange(dayOf(date)),
  };

  function toggle() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(picker);
      return;
    }
    if (!value) {
      // The calendar shows today as chosen, and a tap on the chosen day reports nothing.
      onChange(dayOf(picker.value));
    }
    setOpen(!value || !isOpen);
  }

  return (
    <>
      {renderButton(toggle)}
      {isOpen && Boolean(value) && (
        <DateTimePicker
          {...picker}
          testID="day-picker"
          display="inline"
          locale={language}
          themeVariant="light"
        />
      )}
    </>
  );
}
