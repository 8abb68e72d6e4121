import {StyleSheet, View} from 'react-native';
import Grid from '../../../components/ui/Grid';
import {space} from '../../../theme';

/** Rows of people in as many columns as fit, under a `header`, with `fallback` while there are none. */
export default function PeopleList({header, fallback, ...props}) {
  return (
    <Grid
      keyExtractor={item => (item.card ?? item).userId}
      minItemWidth={400}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={fallback}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({header: {gap: space.md}, list: {gap: 10}});
