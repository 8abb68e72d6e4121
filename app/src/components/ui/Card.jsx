import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, space} from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

export default function Card({title, end, onPress, label, style, children}) {
  const content = (
    <>
      {Boolean(title || end) && (
        <View style={styles.head}>
          <Text
            userText
            heading={onPress ? undefined : 2}
            variant="rowTitle"
            weight={700}
            style={styles.title}>
            {title}
          </Text>
          {end}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable label={label} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  title: {flex: 1},
});
