import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {slotProblem} from '@exhibition/rules/meetings';
import {rangeAhead} from '@exhibition/rules/slots';
import {HOUR} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useErrorText from '../../../hooks/useErrorText';
import {clock} from '../../../services/clock';
import MomentField, {readMoment, readingOf} from '../parts/MomentField';
import SlotTimes from '../parts/SlotTimes';
import useMeetingTime from '../parts/useMeetingTime';

/** Any time that is not among those offered. */
export default function OtherTime({minutes, theirZone, onAdd, onClose}) {
  const {t} = useTranslation();
  const {problemText} = useErrorText();
  const {event} = useCurrentEvent();
  const time = useMeetingTime();
  const [hasTried, setTried] = useState(false);
  const [reading, setReading] = useState(() => {
    const {start} = rangeAhead(event, clock.now());
    return readingOf(Math.ceil(start / HOUR) * HOUR, time.zone);
  });

  const read = readMoment(reading, time.zone);
  const problem =
    read.problem ?? slotProblem(read.instant, minutes, event, clock.now());

  return (
    <Sheet
      visible
      title={t('meetings.picker.other')}
      onClose={onClose}
      footer={
        <Button
          label={t('meetings.picker.add')}
          onPress={() => (problem ? setTried(true) : onAdd(read.instant))}
        />
      }>
      <Text color="muted">
        {t('meetings.picker.eventRuns', {
          start: time.formatWithZone(event.startsAt),
          end: time.formatWithZone(event.endsAt),
        })}
      </Text>
      <MomentField
        labels={{
          day: t('meetings.picker.date'),
          clock: t('meetings.picker.time'),
        }}
        zone={time.zone}
        value={reading}
        error={hasTried ? problemText(problem) : undefined}
        onChange={setReading}
      />
      {!problem && <SlotTimes slot={read.instant} {...{minutes, theirZone}} />}
    </Sheet>
  );
}
