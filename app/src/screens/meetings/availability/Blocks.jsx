import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {MEETING_LIMITS} from '@exhibition/rules/meetings';
import {rangeAhead} from '@exhibition/rules/slots';
import {HOUR} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import RowText from '../../../components/ui/RowText';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useFormField from '../../../components/ui/useFormField';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useErrorText from '../../../hooks/useErrorText';
import useTime from '../../../hooks/useTime';
import {clock} from '../../../services/clock';
import {space} from '../../../theme';
import MomentField, {readMoment, readingOf} from '../parts/MomentField';

function BlockSheet({zone, onAdd, onClose}) {
  const {t} = useTranslation();
  const {problemText} = useErrorText();
  const {event} = useCurrentEvent();
  const first = Math.ceil(rangeAhead(event, clock.now()).start / HOUR) * HOUR;
  const [from, setFrom] = useState(readingOf(first, zone));
  const [to, setTo] = useState(readingOf(first + HOUR, zone));
  const [hasTried, setTried] = useState(false);

  const [start, end] = [from, to].map(reading => readMoment(reading, zone));
  const endProblem =
    end.problem ??
    (end.instant <= start.instant ? {code: 'before_start'} : undefined);

  function changeStart(reading) {
    setFrom(reading);
    if (to.day === from.day) {
      setTo({...to, day: reading.day});
    }
  }

  function add() {
    setTried(true);
    if (!start.problem && !endProblem) {
      onAdd({startsAt: start.instant, endsAt: end.instant});
    }
  }

  return (
    <Sheet
      visible
      title={t('meetings.availability.addBlock')}
      onClose={onClose}
      footer={<Button label={t('meetings.picker.add')} onPress={add} />}>
      <MomentField
        labels={{
          day: t('meetings.availability.startDate'),
          clock: t('meetings.availability.startTime'),
        }}
        zone={zone}
        value={from}
        error={hasTried ? problemText(start.problem) : undefined}
        onChange={changeStart}
      />
      <MomentField
        labels={{
          day: t('meetings.availability.endDate'),
          clock: t('meetings.availability.endTime'),
        }}
        zone={zone}
        value={to}
        error={hasTried ? problemText(endProblem) : undefined}
        onChange={setTo}
      />
    </Sheet>
  );
}

/** Times at which no slot is offered, typed and shown in the person's working `zone`. */
export default function Blocks({zone}) {
  const {t} = useTranslation();
  const time = useTime(zone);
  const {value: blocks, onChange} = useFormField('blocks');
  const [isAdding, setAdding] = useState(false);

  function add(block) {
    setAdding(false);
    onChange(
      [...blocks, block].sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
    );
  }

  return (
    <Card title={t('meetings.availability.blocks')}>
      <Text color="muted">{t('meetings.availability.blocksHint')}</Text>
      {blocks.map((block, index) => {
        const label = time.formatRange(block.startsAt, block.endsAt);
        return (
          <View key={index} style={styles.row}>
            <RowText
              label={label}
              description={time.zoneLabel(block.startsAt)}
            />
            <IconButton
              icon={TrashIcon}
              label={t('common.ui.remove', {label})}
              onPress={() => onChange(blocks.filter(other => other !== block))}
            />
          </View>
        );
      })}
      {blocks.length < MEETING_LIMITS.blocks && (
        <Button
          variant="tonal"
          icon={PlusIcon}
          label={t('meetings.availability.addBlock')}
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && (
        <BlockSheet zone={zone} onAdd={add} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
