import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {meetingOfferInput, sideOf} from '@exhibition/rules/meetings';
import Banner from '../../../components/ui/Banner';
import Form from '../../../components/ui/Form';
import {useAnswerMeetingMutation} from '../../../store/meetings';
import {otherSide} from '../parts/otherSide';
import useMeetingTime from '../parts/useMeetingTime';
import WithMeeting from '../parts/WithMeeting';
import SlotPicker from './SlotPicker';

/** Other slots for a request, or for an accepted meeting that is to move. */
export default function Offer({route: {params}, navigation}) {
  const {t} = useTranslation();
  const {formatWithZone} = useMeetingTime();
  const [answer] = useAnswerMeetingMutation();

  async function send({id, eventId, version}, {slots}) {
    await answer({eventId, id, version, answer: 'offer', slots}).unwrap();
    navigation.popTo('Meeting', {meetingId: id});
  }

  return (
    <WithMeeting id={params.meetingId} title={t('meetings.offer.title')}>
      {({meeting, userId}) => (
        <Form
          style={styles.page}
          schema={meetingOfferInput}
          initialValues={{slots: []}}
          describeError={({error}) =>
            error === 'stale_version' && t('meetings.changedMeanwhile')
          }
          onSubmit={values => send(meeting, values)}>
          <SlotPicker
            title={t('meetings.offer.title')}
            subtitle={otherSide(meeting, userId).name}
            source={{meetingId: meeting.id}}
            minutes={meeting.minutes}
            theirZone={otherSide(meeting, userId).zone}
            isWithStand={sideOf(meeting, userId) === 'visitor'}
            submitLabel={t('meetings.offer.send')}>
            {meeting.status === 'accepted' && (
              <Banner
                message={t('meetings.offer.stays', {
                  time: formatWithZone(meeting.chosenSlot),
                })}
              />
            )}
          </SlotPicker>
        </Form>
      )}
    </WithMeeting>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
