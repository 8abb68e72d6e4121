import {StyleSheet, View} from 'react-native';
import Text from '../../../components/ui/Text';
import {sizes, space} from '../../../theme';

export default function ListHeading({title, end}) {
  return (
    <View style={styles.row}>
      <Text heading={2} variant="subheading" style={styles.title}>
        {title}
      </Text>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
  },
  title: {flex: 1},
});
