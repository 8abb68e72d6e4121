import {ScrollView, StyleSheet, View} from 'react-native';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';

/** A titled sideways row, which runs out over the gutters of the column that it sits in. */
export default function Shelf({title, children}) {
  // A mouse cannot swipe, so it needs the scroll bar.
  const isWide = useWide();
  return (
    <View style={styles.shelf}>
      <Text heading={2} variant="rowTitle" weight={700}>
        {title}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={isWide}
        style={!isWide && styles.bleeding}
        contentContainerStyle={[styles.row, !isWide && styles.inset]}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {gap: space.sm},
  bleeding: {marginHorizontal: -space.lg},
  row: {gap: space.md, paddingVertical: space.xs},
  inset: {paddingHorizontal: space.lg},
});
