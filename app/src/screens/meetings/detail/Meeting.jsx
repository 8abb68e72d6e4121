import {useTranslation} from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import {
  needsAnswerFrom,
  openSlots,
  sideOf,
  stateOf,
  timeOf,
} from '@exhibition/rules/meetings';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import useAreas from '../../../hooks/useAreas';
import StackPage from '../../../components/StackPage';
import useDownload from '../../../hooks/useDownload';
import {otherSide} from '../parts/otherSide';
import SlotTimes from '../parts/SlotTimes';
import Summary from '../parts/Summary';
import WithMeeting from '../parts/WithMeeting';
import ZoneSwitch from '../parts/ZoneSwitch';
import Actions from './Actions';
import Answer from './Answer';

function Booked({meeting}) {
  const {t} = useTranslation();
  const {save, saving} = useDownload();
  const url = `/events/${meeting.eventId}/meetings/${meeting.id}/calendar.ics`;
  return (
    <>
      {useAreas('meetingActions').map((Action, index) => (
        <Action key={index} meeting={meeting} />
      ))}
      <Button
        variant="tonal"
        icon={ArrowDownTrayIcon}
        label={t('meetings.detail.addToCalendar')}
        busy={Boolean(saving)}
        onPress={() => save({url, name: `${t('meetings.one')}.ics`})}
      />
    </>
  );
}

function Details(view) {
  const {t} = useTranslation();
  const {meeting, userId, now} = view;
  const {chosenSlot, minutes, endedBy, reason} = meeting;
  const {name, zone: theirZone} = otherSide(meeting, userId);
  const open = openSlots(meeting, now);
  const times = slots =>
    slots.map(slot => <SlotTimes key={slot} {...{slot, minutes, theirZone}} />);
  const ender = endedBy === sideOf(meeting, userId) ? 'us' : 'them';

  return (
    <StackPage title={t('meetings.one')} width="form">
      <Card>
        <Summary {...view} />
        {chosenSlot && times([chosenSlot])}
        {!chosenSlot && open.length === 0 && times(meeting.slots)}
        {endedBy && (
          <Text color="muted">
            {t(`meetings.endedBy.${endedBy === 'event' ? endedBy : ender}`, {
              name,
            })}
          </Text>
        )}
        {Boolean(reason) && (
          <Text userText>{t('meetings.detail.givenReason', {reason})}</Text>
        )}
        {stateOf(meeting, now) === 'accepted' && <Booked meeting={meeting} />}
      </Card>
      <ZoneSwitch at={timeOf(meeting)} />
      {needsAnswerFrom(meeting, userId, now) ? (
        <Card title={t('meetings.detail.choose')}>
          <Answer
            key={meeting.version}
            slots={open}
            {...{meeting, userId, theirZone}}
          />
        </Card>
      ) : (
        open.length > 0 && (
          <Card title={t('meetings.detail.waitingFor', {name})}>
            {times(open)}
          </Card>
        )
      )}
      <Actions {...view} />
    </StackPage>
  );
}

export default function Meeting({route: {params}}) {
  const {t} = useTranslation();
  return (
    <WithMeeting id={params.meetingId} title={t('meetings.one')}>
      {view => <Details {...view} />}
    </WithMeeting>
  );
}
