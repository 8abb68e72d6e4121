import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '../../../components/ui/Banner';
import StatusPill from '../../../components/ui/StatusPill';
import {colors, space} from '../../../theme';

const PHASES = {
  off: ['streams.phase.off', 'neutral'],
  failed: ['streams.phase.off', 'danger'],
  connecting: ['streams.phase.connecting', 'warning'],
  reconnecting: ['streams.player.reconnecting', 'warning'],
  onAir: ['streams.phase.onAir', 'success'],
};

/** Whether viewers get this sender, and if not, why. `facts` are further short labels. */
export default function BroadcastStatus({broadcast, facts = []}) {
  const {t} = useTranslation();
  const {phase, problem, isReduced} = broadcast;
  const [label, tone] = PHASES[phase];
  return (
    <>
      <View style={styles.pills}>
        <View role="status">
          <StatusPill label={t(label)} tone={tone} style={styles.pill} />
        </View>
        {facts.map(fact => (
          <StatusPill
            key={fact}
            label={fact}
            tone="brand"
            style={styles.pill}
          />
        ))}
      </View>
      {Boolean(problem) && (
        <Banner
          tone="danger"
          message={t([`streams.problem.${problem}`, 'streams.problem.failed'])}
        />
      )}
      {isReduced && (
        <Banner tone="warning" message={t('streams.studio.reduced')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  pill: {backgroundColor: colors.chip},
});
