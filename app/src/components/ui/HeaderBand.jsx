import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useWide from '../../hooks/useWide';
import {colors, radii, space} from '../../theme';
import {useColumnStyle} from './screenWidth';
import Texture from './Texture';

/** The navy ground of every header, reaching under the status bar. */
export default function HeaderBand({flat, style, children}) {
  const {top} = useSafeAreaInsets();
  const isWide = useWide();
  const column = useColumnStyle();
  return (
    <View
      role="banner"
      style={[
        styles.band,
        flat ? styles.flat : !isWide && styles.rounded,
        {paddingTop: top},
        style,
      ]}>
      {!flat && <Texture />}
      <View style={[column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {overflow: 'hidden', backgroundColor: colors.primary},
  rounded: {
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
  },
  flat: {borderBottomWidth: 1, borderColor: colors.raised},
  content: {gap: space.lg, padding: space.lg},
});
