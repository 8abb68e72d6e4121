import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {colors, radii, space} from '../../../theme';

/** A stand or a product in a compact list. `end` is a control of its own beside the row's. */
export default function ListRow({picture, title, detail, onPress, end}) {
  return (
    <View style={styles.row}>
      <Tappable onPress={onPress} style={styles.target}>
        {picture}
        <View style={styles.words}>
          <Text userText variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text
            userText
            variant="pill"
            weight={400}
            color="muted"
            numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Tappable>
      {end && <View style={styles.end}>{end}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
  },
  words: {flex: 1, gap: 2},
  end: {paddingEnd: space.sm},
});
