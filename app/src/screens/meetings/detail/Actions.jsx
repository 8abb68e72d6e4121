import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  needsAnswerFrom,
  openSlots,
  sideOf,
  stateOf,
} from '@exhibition/rules/meetings';
import Button from '../../../components/ui/Button';
import EndSheet from './EndSheet';

/** The ways to say no, each as `[answer, wording]`. */
function endingsOf(meeting, userId, now) {
  const state = stateOf(meeting, now);
  if (state === 'requested') {
    return needsAnswerFrom(meeting, userId, now)
      ? [['decline', 'decline']]
      : [['cancel', 'withdraw']];
  }
  const isMoving = openSlots(meeting, now).length > 0;
  return state === 'accepted'
    ? [...(isMoving ? [['decline', 'keep']] : []), ['cancel', 'cancel']]
    : [];
}

/** All that can be done with a meeting, other than accepting it. */
export default function Actions({meeting, userId, now}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [ending, setEnding] = useState();
  const state = stateOf(meeting, now);
  const canOffer = ['requested', 'accepted', 'expired'].includes(state);

  return (
    <>
      {canOffer && (
        <Button
          variant="secondary"
          label={t(
            state === 'accepted' && openSlots(meeting, now).length === 0
              ? 'meetings.detail.move'
              : 'meetings.offer.title',
          )}
          onPress={() =>
            navigation.navigate('MeetingOffer', {meetingId: meeting.id})
          }
        />
      )}
      {!canOffer && sideOf(meeting, userId) === 'visitor' && (
        <Button
          variant="secondary"
          label={t('meetings.detail.again')}
          onPress={() =>
            navigation.navigate('MeetingRequest', {
              standId: meeting.exhibitorId,
            })
          }
        />
      )}
      {endingsOf(meeting, userId, now).map(([answer, wording]) => {
        const label = t(`meetings.end.${wording}`);
        return (
          <Button
            key={answer}
            variant="text"
            label={label}
            onPress={() => setEnding({answer, label})}
          />
        );
      })}
      {ending && (
        <EndSheet
          {...ending}
          meeting={meeting}
          onClose={() => setEnding(undefined)}
        />
      )}
    </>
  );
}
