/** The browser's own time input. A half-typed time reads as empty. */
export default function ClockPicker({value, label, inputStyle, onChange}) {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({target}) => onChange(target.value)}
      style={inputStyle}
    />
  );
}
