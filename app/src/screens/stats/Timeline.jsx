import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import {FIGURES, SPANS} from '@exhibition/rules/stats';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Pills from '../../components/ui/Pills';
import QueryState from '../../components/ui/QueryState';
import Select from '../../components/ui/Select';
import useTime from '../../hooks/useTime';
import useWide from '../../hooks/useWide';
import {useStatsQuery} from '../../store/stats';
import {space} from '../../theme';
import ExportButton from './ExportButton';
import {KEPT_FRESH} from './freshness';
import Series from './Series';

/** One day's hours, at first those of the latest. */
function Hours({scope, days, ...series}) {
  const {t} = useTranslation();
  const time = useTime(days.timezone);
  const [chosen, setChosen] = useState();
  const options = days.items.map(({start}) => ({
    value: time.dayOf(start),
    label: time.format(start, 'longDate'),
  }));
  const day = chosen ?? options.at(-1).value;
  const query = useStatsQuery({...scope, by: 'hour', day}, KEPT_FRESH);
  return (
    <>
      <Select
        label={t('stats.span.day')}
        value={day}
        options={options}
        onChange={setChosen}
      />
      {/* One day's hours must not show under another's name while that loads. */}
      <QueryState query={{...query, data: query.currentData}} skeleton="rows">
        {data => <Series data={data} by="hour" {...series} />}
      </QueryState>
    </>
  );
}

/** One `figure` over time. `days` is the reply by day. */
export default function Timeline({scope, days, figure}) {
  const {t} = useTranslation();
  const wide = useWide();
  const [by, setBy] = useState('day');
  const [hasTable, setHasTable] = useState(false);
  const series = {figure, columns: hasTable && (wide ? FIGURES : [figure])};

  return (
    <Card title={t(`stats.figure.${figure}`)}>
      <Pills
        label={t(`stats.figure.${figure}`)}
        value={by}
        onChange={setBy}
        options={SPANS.map(value => ({value, label: t(`stats.by.${value}`)}))}
        style={styles.spans}
      />
      {by === 'day' ? (
        <Series data={days} by="day" {...series} />
      ) : (
        <Hours scope={scope} days={days} {...series} />
      )}
      <View style={styles.buttons}>
        <Button
          compact
          variant="tonal"
          icon={TableCellsIcon}
          label={t(hasTable ? 'stats.hideTable' : 'stats.showTable')}
          onPress={() => setHasTable(!hasTable)}
        />
        <ExportButton
          scope={{...scope, by}}
          path=".csv"
          name={`stats-by-${by}`}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  spans: {maxWidth: 360},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
