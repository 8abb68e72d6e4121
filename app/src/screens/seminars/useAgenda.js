import {useTranslation} from 'react-i18next';
import {localised} from '@exhibition/rules/languages';
import {attends, spanOf, stateOf} from '@exhibition/rules/meetings';
import {byStart} from '@exhibition/rules/seminars';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {otherSide} from '../meetings/parts/otherSide';
import useMeetings from '../meetings/parts/useMeetings';
import useSeminars from './useSeminars';

/** A seminar as a row of the schedule or the agenda. */
export const seminarEntry = (seminar, language) => ({
  id: seminar.id,
  title: localised(seminar, 'title', language),
  startsAt: seminar.startsAt,
  endsAt: seminar.endsAt,
  isOver: seminar.state === 'ended',
  seminar,
});

/** The viewer's saved seminars and booked meetings, earliest first. */
export default function useAgenda() {
  const {t, i18n} = useTranslation();
  const {seminars} = useSeminars(useCurrentEvent().eventId);
  const {meetings, userId, now} = useMeetings();
  return [
    ...seminars
      .filter(({saved}) => saved)
      .map(seminar => seminarEntry(seminar, i18n.language)),
    ...meetings
      .filter(one => one.status === 'accepted' && attends(one, userId))
      .map(meeting => ({
        id: meeting.id,
        title: t('seminars.agenda.meeting', {
          name: otherSide(meeting, userId).name,
        }),
        startsAt: meeting.chosenSlot,
        endsAt: spanOf(meeting.chosenSlot, meeting.minutes).end,
        isOver: stateOf(meeting, now) === 'finished',
        meeting,
      })),
  ].sort(byStart);
}
