import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sideOf} from '@exhibition/rules/meetings';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Select from '../../../components/ui/Select';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import {
  useAnswerMeetingMutation,
  useTeamAvailabilityQuery,
} from '../../../store/meetings';
import {space} from '../../../theme';
import SlotRow from '../parts/SlotRow';
import SlotTimes from '../parts/SlotTimes';

/** Accepts one of `slots`. If it has gone, the next free ones can be offered in its place. */
export default function Answer({meeting, userId, slots, theirZone}) {
  const {t} = useTranslation();
  const {refusalText} = useErrorText();
  const {id, eventId, version, minutes} = meeting;
  const isStaff = sideOf(meeting, userId) === 'stand';
  const team =
    useTeamAvailabilityQuery({eventId}, {skip: !isStaff}).data?.items ?? [];
  const [send, {error, isLoading, reset}] = useAnswerMeetingMutation();
  const [picked, setPicked] = useState();
  const [assigneeId, setAssigneeId] = useState(meeting.assigneeId ?? userId);
  const slot = slots.includes(picked) ? picked : slots[0];

  const choose = set => value => {
    reset();
    set(value);
  };

  async function answer(input) {
    const reply = await send({eventId, id, version, ...input});
    // This part is replaced when the meeting changes, so it cannot say so itself.
    if (reply.error?.error === 'stale_version') {
      toast.error(t('meetings.changedMeanwhile'));
    }
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('meetings.detail.choose')}
        style={styles.slots}>
        {slots.map(one => (
          <SlotRow
            key={one}
            role="radio"
            slot={one}
            selected={one === slot}
            onPress={() => choose(setPicked)(one)}
            {...{minutes, theirZone}}
          />
        ))}
      </View>
      {isStaff && team.length > 1 && (
        <Select
          label={t('meetings.detail.host')}
          value={assigneeId}
          onChange={choose(setAssigneeId)}
          options={team.map(member => ({
            value: member.userId,
            label:
              member.userId === userId
                ? t('meetings.detail.me', {name: member.name})
                : member.name,
          }))}
        />
      )}
      {error && error.error !== 'stale_version' && (
        <Banner tone="danger" message={refusalText(error)} />
      )}
      {error?.slots?.length > 0 && (
        <>
          {error.slots.map(one => (
            <SlotTimes key={one} slot={one} {...{minutes, theirZone}} />
          ))}
          <Button
            variant="tonal"
            label={t('meetings.detail.offerFree')}
            onPress={() => answer({answer: 'offer', slots: error.slots})}
          />
        </>
      )}
      <Button
        busy={isLoading}
        label={t('meetings.detail.accept')}
        onPress={() =>
          answer({answer: 'accept', slot, ...(isStaff && {assigneeId})})
        }
      />
    </>
  );
}

const styles = StyleSheet.create({slots: {gap: space.sm}});
