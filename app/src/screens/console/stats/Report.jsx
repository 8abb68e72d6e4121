import {createPortal} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FIGURES} from '@exhibition/rules/stats';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {clock} from '../../../services/clock';
import {colors, space} from '../../../theme';
import Definitions from '../../stats/Definitions';
import FigureTable from '../../stats/FigureTable';
import Rankings from '../../stats/Rankings';
import Series from '../../stats/Series';
import './report.css';

/** What a browser prints in place of the page. It names no visitor, so it can be passed on. */
export default function Report({event, name, data}) {
  const {t} = useTranslation();
  const time = useTime(data.timezone);
  return createPortal(
    <div className="report">
      <View>
        <Text userText variant="display" heading={1}>
          {event.name}
        </Text>
        <Text color="muted">
          {time.formatRange(event.startsAt, event.endsAt)}
        </Text>
        <Text color="muted">
          {t('console:stats.asOf', {time: time.formatWithZone(clock.now())})}
        </Text>
        {data.isRecounting && <Text>{t('stats.recounting')}</Text>}
      </View>
      <Card title={t('stats.totals')} style={styles.card}>
        <FigureTable
          label={t('stats.totals')}
          heading={t('stats.scope')}
          figures={FIGURES}
          rows={[{key: name, name, ...data.totals}]}
        />
      </Card>
      {data.items.length > 0 && (
        <Card title={t('stats.figure.visits')} style={styles.card}>
          <Series data={data} by="day" figure="visits" columns={FIGURES} />
        </Card>
      )}
      <View style={styles.beside}>
        <Rankings data={data} style={[styles.card, styles.half]} />
      </View>
      <Definitions style={styles.card} />
    </div>,
    document.body,
  );
}

const styles = StyleSheet.create({
  card: {boxShadow: 'none', borderWidth: 1, borderColor: colors.border},
  beside: {flexDirection: 'row', gap: space.lg},
  half: {flex: 1},
});
