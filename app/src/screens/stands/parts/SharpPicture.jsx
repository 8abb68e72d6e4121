import {StyleSheet, View} from 'react-native';
import Picture from '../../../components/ui/Picture';
import useFileSource from '../../../hooks/useFileSource';
import {colors} from '../../../theme';

/** A picture at full size, over the thumbnail that lists have fetched: that shows at once, and offline. */
export default function SharpPicture({url, label, fit, style}) {
  const thumbnail = useFileSource(url, 'thumb');
  const whole = useFileSource(url);
  return (
    <View style={[styles.frame, style]}>
      <Picture uri={thumbnail?.uri} fit={fit} style={styles.layer} />
      <Picture
        uri={whole?.uri}
        fit={fit}
        label={label}
        fallback={<View />}
        style={styles.layer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.clear,
  },
});
