// A half-typed date reads as empty. Passing this on lets the form refuse it, not drop it.
const UNFINISHED = 'unfinished';

/** The browser's own date input, which can be typed into as well. */
export default function DayPicker({value, label, inputStyle, onChange}) {
  const read = ({target}) =>
    onChange(target.validity.badInput ? UNFINISHED : target.value);
  return (
    <input
      type="date"
      max="9998-12-31"
      aria-label={label}
      value={value === UNFINISHED ? '' : (value ?? '')}
      onChange={read}
      onBlur={read}
      style={inputStyle}
    />
  );
}
