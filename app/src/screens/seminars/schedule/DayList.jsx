import {FlatList, StyleSheet, View} from 'react-native';
import {columnStyle} from '../../../components/ui/screenWidth';
import Text from '../../../components/ui/Text';
import useBottomInset from '../../../hooks/useBottomInset';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';
import useMeetingTime from '../../meetings/parts/useMeetingTime';
import EntryCard from './EntryCard';

/** Each day's heading, then its entries, `columns` to a row. */
const rowsOf = (days, columns) =>
  days.flatMap(({day, entries}) => [
    {key: day, day},
    ...entries.flatMap(({id}, index) =>
      index % columns === 0
        ? [{key: id, entries: entries.slice(index, index + columns)}]
        : [],
    ),
  ]);

export default function DayList({days, agenda, header, empty}) {
  const {dayText} = useMeetingTime();
  const bottomInset = useBottomInset();
  const columns = useWide() ? 2 : 1;

  const renderItem = ({item: {day, entries}}) =>
    day ? (
      <Text heading={2} variant="heading">
        {dayText(day)}
      </Text>
    ) : (
      <View style={styles.row}>
        {Array.from({length: columns}, (_, index) => (
          <View key={index} style={styles.cell}>
            {entries[index] && (
              <EntryCard entry={entries[index]} agenda={agenda} />
            )}
          </View>
        ))}
      </View>
    );

  return (
    <FlatList
      data={rowsOf(days, columns)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={[
        columnStyle('wide'),
        styles.content,
        {paddingBottom: bottomInset + space.lg},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.md, padding: space.lg},
  row: {flexDirection: 'row', gap: space.md},
  cell: {flex: 1},
});
