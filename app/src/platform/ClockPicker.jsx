import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/**
 * The system's picker for a `value` such as `09:30`: a dialog on Android, and a wheel in the
 * page on iOS. It counts in UTC, where every reading exists. `renderButton(open)` opens it.
 */
export default function ClockPicker({value, language, onChange, renderButton}) {
  const [isOpen, setOpen] = useState(false);
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2001-01-01T${value}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };

  function toggle() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(picker);
    } else {
      setOpen(!isOpen);
    }
  }

  return (
    <>
      {renderButton(toggle)}
      {isOpen && (
        <DateTimePicker
          {...picker}
          testID="clock-picker"
          display="spinner"
          locale={language}
          themeVariant="light"
        />
      )}
    </>
  );
}
