import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChartBarIcon from 'react-native-heroicons/outline/ChartBarIcon';
import Banner from '../../components/ui/Banner';
import QueryState from '../../components/ui/QueryState';
import {useStatsQuery} from '../../store/stats';
import {space} from '../../theme';
import Definitions from './Definitions';
import {KEPT_FRESH} from './freshness';
import Rankings from './Rankings';
import Timeline from './Timeline';
import Totals from './Totals';
import Visitors from './Visitors';

const isEmpty = ({items, visitorCount}) => items.length + visitorCount === 0;

/** The figures of `scope`, which is `{eventId, exhibitorId?}`. */
export default function Dashboard({scope, visitorAction, children}) {
  const {t} = useTranslation();
  const query = useStatsQuery({...scope, by: 'day'}, KEPT_FRESH);
  const [figure, setFigure] = useState('visits');

  return (
    <>
      <QueryState
        query={query}
        skeleton="cards"
        isEmpty={isEmpty}
        empty={{
          icon: ChartBarIcon,
          title: t('stats.empty'),
          hint: t('stats.emptyHint'),
        }}>
        {data => (
          <>
            {data.isRecounting && <Banner message={t('stats.recounting')} />}
            <Totals totals={data.totals} chosen={figure} onChoose={setFigure} />
            {data.items.length > 0 && (
              <Timeline scope={scope} days={data} figure={figure} />
            )}
            <View style={styles.columns}>
              <Rankings data={data} scope={scope} style={styles.column} />
              <Visitors
                data={data}
                scope={scope}
                action={visitorAction}
                style={styles.column}
              />
            </View>
            {children?.(data)}
          </>
        )}
      </QueryState>
      <Definitions />
    </>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: space.lg},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 280},
});
