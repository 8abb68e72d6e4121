import {StyleSheet, View} from 'react-native';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {colors, radii, space} from '../../../theme';

function Cell({column, row}) {
  const content = column.render ? column.render(row) : row[column.key];
  return typeof content === 'object' ? (
    content
  ) : (
    <Text userText style={styles.value}>
      {content}
    </Text>
  );
}

const sizeOf = ({width, flex = 1}) => (width ? {width} : {flex});

function Columns({label, columns, rows}) {
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={styles.row}>
        {columns.map(column => (
          <View key={column.key} role="columnheader" style={sizeOf(column)}>
            <Text variant="pill" color="muted" weight={600}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(row => (
        <View key={row.id} role="row" style={[styles.row, styles.ruled]}>
          {columns.map(column => (
            <View
              key={column.key}
              role="cell"
              style={[styles.cell, sizeOf(column)]}>
              <Cell column={column} row={row} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Stacked({label, columns, rows}) {
  return (
    <View role="list" aria-label={label} style={styles.table}>
      {rows.map((row, index) => (
        <View
          key={row.id}
          role="listitem"
          style={[styles.stack, index > 0 && styles.ruled]}>
          {columns
            .filter(column => column.render || row[column.key])
            .map(column => (
              <View key={column.key} style={styles.pair}>
                <Text variant="pill" color="muted" style={styles.name}>
                  {column.title}
                </Text>
                <View style={[styles.cell, styles.rest]}>
                  <Cell column={column} row={row} />
                </View>
              </View>
            ))}
        </View>
      ))}
    </View>
  );
}

/**
 * One page of `rows`. A column is `{key, title, render?(row), flex?, width?}` and shows
 * `row[key]` by default. On a narrow screen each row becomes a block of labelled values.
 */
export default function Table(props) {
  const Layout = useWide() ? Columns : Stacked;
  return <Layout {...props} />;
}

const styles = StyleSheet.create({
  table: {
    backgroundColor: colors.surface,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 44,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  ruled: {borderTopWidth: 1, borderTopColor: colors.border},
  cell: {alignItems: 'flex-start', gap: 2},
  value: {maxWidth: '100%'},
  stack: {padding: space.lg, gap: space.sm},
  // A value moves below a label that leaves it too little room.
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  name: {minWidth: 92},
  rest: {flexGrow: 1, flexBasis: 140},
});
