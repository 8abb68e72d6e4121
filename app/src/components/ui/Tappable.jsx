import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {colors} from '../../theme';

// Browsers press only real buttons with the space bar.
const SPACE_BAR_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

export default function Tappable({
  label,
  role = 'button',
  onPress,
  onNavy,
  disabled,
  style,
  children,
  ...props
}) {
  function pressOnSpaceBar(event) {
    if (event.key === ' ' && !disabled) {
      event.preventDefault();
      onPress(event);
    }
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      dataSet={HOVERS}
      disabled={disabled}
      rippleColor={onNavy ? colors.pressedOnPrimary : colors.pressed}
      onPress={onPress}
      onKeyDown={SPACE_BAR_ROLES.includes(role) ? pressOnSpaceBar : undefined}
      style={[style, disabled && styles.disabled]}
      {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}

// web/page.css draws the hover.
const HOVERS = {tappable: true};

const styles = StyleSheet.create({disabled: {opacity: 0.5}});
