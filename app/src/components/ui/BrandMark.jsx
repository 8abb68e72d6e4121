import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {artColors, colors} from '../../theme';

/** The corner of a booth, with a gold floor. For use on navy. */
export default function BrandMark({size}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="5 5 22 22">
        <Path d="M16 5 6 10v12l10-5z" fill={colors.onPrimary} />
        <Path d="m16 5 10 5v12l-10-5z" fill={artColors.mid} />
        <Path d="m16 17 10 5-10 5-10-5z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
