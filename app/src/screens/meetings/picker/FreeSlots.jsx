import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import Pills from '../../../components/ui/Pills';
import {space} from '../../../theme';
import SlotRow from '../parts/SlotRow';
import useMeetingTime from '../parts/useMeetingTime';
import ZoneSwitch from '../parts/ZoneSwitch';

const BEST = 'best';
const BEST_COUNT = 4;
const BEST_PER_DAY = 2;

/** The first of `ranked`, spread over days so that one busy day does not rule them all out. */
function shortlist(ranked, dayOf) {
  const counts = {};
  const spread = ranked.filter(({startsAt}) => {
    const day = dayOf(startsAt);
    counts[day] = (counts[day] ?? 0) + 1;
    return counts[day] <= BEST_PER_DAY;
  });
  return [...new Set([...spread, ...ranked])].slice(0, BEST_COUNT);
}

/** The best free slots, or all those of one day. `theirZone` overrides each slot's own. */
export default function FreeSlots({
  ranked,
  chosen,
  minutes,
  theirZone,
  onToggle,
}) {
  const {t} = useTranslation();
  const {dayOf, dayText} = useMeetingTime();
  const [choice, setChoice] = useState(BEST);

  const days = [...new Set(ranked.map(({startsAt}) => dayOf(startsAt)))].sort();
  const view = days.includes(choice) ? choice : BEST;
  const shown =
    view === BEST
      ? shortlist(ranked, dayOf)
      : ranked
          .filter(({startsAt}) => dayOf(startsAt) === view)
          .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

  return (
    <View style={styles.list}>
      <Pills
        scroll
        label={t('meetings.day')}
        value={view}
        onChange={setChoice}
        options={[
          {value: BEST, label: t('meetings.picker.best'), icon: SparklesIcon},
          ...days.map(day => ({value: day, label: dayText(day)})),
        ]}
      />
      <ZoneSwitch at={shown[0].startsAt} />
      {shown.map(({startsAt, zone}) => (
        <SlotRow
          key={startsAt}
          role="checkbox"
          slot={startsAt}
          minutes={minutes}
          theirZone={theirZone ?? zone}
          selected={chosen.includes(startsAt)}
          onPress={() => onToggle(startsAt)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: space.sm}});
