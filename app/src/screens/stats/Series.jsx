import {useTranslation} from 'react-i18next';
import {offsetLabel, wallClock} from '@exhibition/rules/time';
import Text from '../../components/ui/Text';
import useTime from '../../hooks/useTime';
import BarChart from './BarChart';
import FigureTable from './FigureTable';

/** The `items` of a reply as a chart of `figure`, with a table of `columns` if any are given. */
export default function Series({data: {items, timezone}, by, figure, columns}) {
  const {t} = useTranslation();
  const time = useTime(timezone);
  const clocks = items.map(({start}) => wallClock(start, timezone));
  const isRepeated = clock =>
    clocks.indexOf(clock) !== clocks.lastIndexOf(clock);
  const rows = items.map((item, index) => ({
    ...item,
    key: item.start,
    name: time.format(item.start, by === 'day' ? 'shortDate' : 'time'),
    note: isRepeated(clocks[index]) && offsetLabel(item.start, timezone),
  }));

  return (
    <>
      <BarChart
        label={t('stats.chart', {figure: t(`stats.figure.${figure}`)})}
        bars={rows.map(row => ({
          key: row.key,
          label: row.name,
          value: row[figure],
        }))}
      />
      <Text variant="caption" color="muted">
        {t('stats.zone', {zone: time.zoneLabel(items.at(-1).start)})}
      </Text>
      {columns && (
        <FigureTable
          label={t(`stats.by.${by}`)}
          heading={t(`stats.span.${by}`)}
          figures={columns}
          rows={rows}
        />
      )}
    </>
  );
}
