import {memo} from 'react';
import {View} from 'react-native';
import {colors, sizes} from '../../theme';

/** An icon is decoration: the control or text beside it does the speaking. */
export default memo(function Icon({
  icon: Drawing,
  size = sizes.smallIcon,
  color = colors.primary,
  style,
  ...props
}) {
  return (
    <View aria-hidden style={style}>
      <Drawing size={size} color={color} {...props} />
    </View>
  );
});
