import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../theme';
import Picture from './Picture';
import Text from './Text';

/** One large picture, with up to two stacked beside it. `more` counts those not shown. */
export default function Mosaic({pictures, more = 0}) {
  const [lead, ...others] = pictures;
  const beside = others.slice(0, 2);
  const hidden = more + others.length - beside.length;
  return (
    <View style={styles.mosaic}>
      <Picture uri={lead} style={styles.lead} />
      {beside.length > 0 && (
        <View style={styles.side}>
          {beside.map((uri, index) => (
            <View key={index} style={styles.tile}>
              <Picture uri={uri} style={StyleSheet.absoluteFill} />
              {hidden > 0 && index === beside.length - 1 && (
                <View style={styles.veil}>
                  <Text
                    userText
                    variant="subheading"
                    weight={700}
                    color="onPrimary">{`+${hidden}`}</Text>
                </View>
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {flex: 1, flexDirection: 'row', gap: space.sm},
  lead: {flex: 2, borderRadius: radii.md},
  side: {flex: 1, gap: space.sm},
  tile: {flex: 1, overflow: 'hidden', borderRadius: radii.md},
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.veil,
  },
});
