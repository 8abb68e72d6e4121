import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {daysOf, rangeAhead} from '@exhibition/rules/slots';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import {columnStyle} from '../../../components/ui/screenWidth';
import useBottomInset from '../../../hooks/useBottomInset';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useTeamAvailabilityQuery} from '../../../store/meetings';
import {space} from '../../../theme';
import useMeetingTime from '../parts/useMeetingTime';
import ZoneSwitch from '../parts/ZoneSwitch';
import Timetable from './Timetable';

/** One day of the whole team. */
export default function TeamDay({meetings, now, onOpen}) {
  const {t} = useTranslation();
  const {eventId, event, exhibitorId} = useCurrentEvent();
  const {zone, dayOf, dayText} = useMeetingTime();
  const query = useTeamAvailabilityQuery({eventId});
  const bottomInset = useBottomInset();
  const [choice, setChoice] = useState();

  // Staff are also busy while they visit other stands, but only the viewer's visits are known.
  const booked = meetings.filter(({status}) => status === 'accepted');
  const hosted = booked.filter(meeting => meeting.exhibitorId === exhibitorId);
  const busyDays = hosted.map(({chosenSlot}) => dayOf(chosenSlot)).sort();
  const ahead = daysOf(rangeAhead(event, now), zone);
  const days = [...new Set([...busyDays, ...ahead])].sort();
  const day =
    [choice, busyDays.find(one => one >= dayOf(now)), ahead[0]].find(one =>
      days.includes(one),
    ) ??
    days.at(-1) ??
    dayOf(event.startsAt);

  return (
    <ScrollView
      contentContainerStyle={[
        columnStyle('wide'),
        styles.page,
        {paddingBottom: bottomInset + space.lg},
      ]}>
      <Pills
        scroll
        label={t('meetings.day')}
        value={day}
        onChange={setChoice}
        options={days.map(one => ({value: one, label: dayText(one)}))}
      />
      <ZoneSwitch at={`${day}T12:00Z`} />
      <QueryState query={query}>
        {({items}) => (
          <Timetable team={items} meetings={booked} {...{day, onOpen}} />
        )}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.sm, paddingHorizontal: space.lg},
});
