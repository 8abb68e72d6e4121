import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {MEETING_LIMITS} from '@exhibition/rules/meetings';
import Button from '../../../components/ui/Button';
import Chip from '../../../components/ui/Chip';
import QueryState from '../../../components/ui/QueryState';
import SubmitButton from '../../../components/ui/SubmitButton';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {useFreeSlotsQuery} from '../../../store/meetings';
import {space} from '../../../theme';
import StackPage from '../../../components/StackPage';
import useMeetingTime from '../parts/useMeetingTime';
import FreeSlots from './FreeSlots';
import OtherTime from './OtherTime';

/**
 * The page of a form with `slots`. `source` is `{exhibitorId}` or `{meetingId}`. Opposite a
 * stand, `theirZone` is only a guess, and each free slot knows whose it is.
 */
export default function SlotPicker({
  source,
  minutes,
  theirZone,
  isWithStand,
  submitLabel,
  children,
  ...page
}) {
  const {t} = useTranslation();
  const {eventId, event} = useCurrentEvent();
  const {zone} = useTime();
  const {shortText} = useMeetingTime();
  const {values, setFieldValue} = useFormikContext();
  const [isTyping, setTyping] = useState(false);
  const query = useFreeSlotsQuery({eventId, zone, ...source});
  const {slots} = values;

  function toggle(slot) {
    if (slots.includes(slot)) {
      setFieldValue(
        'slots',
        slots.filter(other => other !== slot),
      );
    } else if (slots.length < MEETING_LIMITS.slots) {
      setFieldValue('slots', [...slots, slot].sort());
    } else {
      toast.error(t('meetings.picker.full'));
    }
  }

  function add(slot) {
    setTyping(false);
    if (!slots.includes(slot)) {
      toggle(slot);
    }
  }

  const footer = (
    <>
      {slots.length > 0 && (
        <View style={styles.chosen}>
          {slots.map(slot => (
            <Chip
              key={slot}
              label={shortText(slot)}
              onRemove={() => toggle(slot)}
            />
          ))}
        </View>
      )}
      <SubmitButton label={submitLabel} />
    </>
  );

  return (
    <StackPage width="form" footer={footer} {...page}>
      {children}
      <Text variant="label">{t('meetings.picker.choose')}</Text>
      <QueryState
        query={query}
        empty={{
          icon: CalendarDaysIcon,
          title: t('meetings.picker.none'),
          hint: t('meetings.picker.noneHint'),
        }}>
        {({items}) => (
          <FreeSlots
            ranked={items}
            chosen={slots}
            minutes={minutes}
            theirZone={isWithStand ? undefined : theirZone}
            onToggle={toggle}
          />
        )}
      </QueryState>
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t('meetings.picker.other')}
        onPress={() => setTyping(true)}
      />
      {isTyping && (
        <OtherTime
          minutes={minutes}
          theirZone={theirZone ?? event.timezone}
          onAdd={add}
          onClose={() => setTyping(false)}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  chosen: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
