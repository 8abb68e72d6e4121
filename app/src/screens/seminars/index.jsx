import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import {LANGUAGES} from '@exhibition/rules/languages';
import {languagesOf} from '@exhibition/rules/seminars';
import TabHeader from '../../components/TabHeader';
import EmptyState from '../../components/ui/EmptyState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useMeetingTime from '../meetings/parts/useMeetingTime';
import Controls from './schedule/Controls';
import DayList from './schedule/DayList';
import {byDay} from './schedule/days';
import useAgenda, {seminarEntry} from './useAgenda';
import useSeminars from './useSeminars';

/** The choices of days, of which the first is the usual one. Each has the `days` that it shows. */
function useDayChoices(entries) {
  const {t} = useTranslation();
  const {dayOf, dayText} = useMeetingTime();
  const days = byDay(entries, dayOf);
  const firstOpen = days.findIndex(day => day.entries.some(one => !one.isOver));
  return [
    // In a long show, nobody should have to scroll past the days that are over.
    ...(firstOpen > 0
      ? [
          {
            value: 'ahead',
            label: t('seminars.filter.ahead'),
            days: days.slice(firstOpen),
          },
        ]
      : []),
    {value: 'all', label: t('seminars.filter.allDays'), days},
    ...days.map(one => ({
      value: one.day,
      label: dayText(one.day),
      days: [one],
    })),
  ];
}

export default function Seminars() {
  const {t, i18n} = useTranslation();
  const {query, seminars} = useSeminars(useCurrentEvent().eventId);
  const agenda = useAgenda();
  const [view, setView] = useState('schedule');
  const [day, setDay] = useState();
  const [wanted, setWanted] = useState('');

  const isAgenda = view === 'agenda';
  const spoken = new Set(seminars.flatMap(languagesOf));
  const language = spoken.has(wanted) ? wanted : '';
  const choices = useDayChoices(
    isAgenda
      ? agenda
      : seminars
          .filter(one => !language || languagesOf(one).includes(language))
          .map(one => seminarEntry(one, i18n.language)),
  );
  const chosen = choices.find(({value}) => value === day) ?? choices[0];

  const controls = (
    <Controls
      view={{value: view, onChange: setView}}
      day={{value: chosen.value, options: choices, onChange: setDay}}
      language={{
        value: language,
        languages: LANGUAGES.filter(tag => spoken.has(tag)),
        onChange: setWanted,
      }}
      firstAt={chosen.days[0]?.entries[0].startsAt}
    />
  );
  const empty = isAgenda ? (
    <EmptyState
      icon={BookmarkIcon}
      title={t('seminars.agenda.empty')}
      hint={t('seminars.agenda.emptyHint')}
      action={{label: t('seminars.seeAll'), onPress: () => setView('schedule')}}
    />
  ) : (
    <EmptyState
      icon={PresentationChartBarIcon}
      title={t('seminars.empty')}
      hint={t('seminars.emptyHint')}
    />
  );

  return (
    <Screen scroll={false} padded={!query.data} header={<TabHeader />}>
      <QueryState query={query} skeleton="cards">
        {() => (
          <DayList days={chosen.days} header={controls} {...{agenda, empty}} />
        )}
      </QueryState>
    </Screen>
  );
}
