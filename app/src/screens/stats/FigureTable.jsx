import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text';
import useFormats from '../../hooks/useFormats';
import {colors, space} from '../../theme';

/** Each of `rows` is `{key, name, note?}` with a count for each of `figures`. */
export default function FigureTable({label, heading, figures, rows}) {
  const {t} = useTranslation();
  const {number} = useFormats();
  const cell = figures.length > 1 ? styles.shared : styles.single;
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        <View role="columnheader" style={styles.name}>
          <Text variant="caption" color="muted">
            {heading}
          </Text>
        </View>
        {figures.map(figure => (
          <View key={figure} role="columnheader" style={cell}>
            <Text centered variant="caption" color="muted" style={styles.title}>
              {t(`stats.figure.${figure}`)}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(row => (
        <View key={row.key} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.name}>
            <Text userText>{row.name}</Text>
            {Boolean(row.note) && (
              <Text userText variant="caption" color="muted">
                {row.note}
              </Text>
            )}
          </View>
          {figures.map(figure => (
            <View key={figure} role="cell" style={cell}>
              <Text weight={600}>{number(row[figure])}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
  },
  ruled: {borderTopWidth: 1, borderTopColor: colors.border},
  name: {flex: 1.5, alignItems: 'flex-start'},
  single: {maxWidth: '50%', alignItems: 'flex-end'},
  shared: {flex: 1, alignItems: 'center'},
  title: {maxWidth: '100%'},
});
