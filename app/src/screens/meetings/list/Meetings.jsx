import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import {SECTIONS, timeOf} from '@exhibition/rules/meetings';
import ExportAgendaButton from '../../../components/ExportAgendaButton';
import Grid from '../../../components/ui/Grid';
import IconButton from '../../../components/ui/IconButton';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import {columnStyle} from '../../../components/ui/screenWidth';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {space} from '../../../theme';
import StackPage from '../../../components/StackPage';
import useMeetings from '../parts/useMeetings';
import ZoneSwitch from '../parts/ZoneSwitch';
import MeetingCard from './MeetingCard';
import TeamDay from './TeamDay';

const TEAM = 'team';
const NAMES = ['answer', 'upcoming', 'waiting', 'past'];

function HeaderActions({navigation}) {
  const {t} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  return (
    <>
      {Boolean(exhibitorId) && (
        <IconButton
          variant="onNavy"
          icon={ClockIcon}
          label={t('meetings.availability.title')}
          onPress={() => navigation.navigate('Availability')}
        />
      )}
      <ExportAgendaButton variant="onNavy" />
    </>
  );
}

export default function Meetings({navigation}) {
  const {t} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  const {query, meetings, userId, now} = useMeetings();
  const [choice, setChoice] = useState();

  const inOrder = [...meetings].sort((a, b) =>
    timeOf(a).localeCompare(timeOf(b)),
  );
  const lists = Object.fromEntries(
    NAMES.map(name => [
      name,
      inOrder.filter(meeting => SECTIONS[name](meeting, userId, now)),
    ]),
  );
  lists.past.reverse();
  const section =
    choice ?? NAMES.find(name => lists[name].length > 0) ?? 'upcoming';

  const options = NAMES.map(name => {
    const label = t(`meetings.section.${name}`);
    const number = name === 'past' ? 0 : lists[name].length;
    return {
      value: name,
      label: number ? t('meetings.list.counted', {label, number}) : label,
    };
  });
  if (exhibitorId) {
    options.splice(1, 0, {value: TEAM, label: t('meetings.team.title')});
  }
  const open = ({id}) => navigation.navigate('Meeting', {meetingId: id});

  return (
    <StackPage
      scroll={false}
      title={t('meetings.title')}
      actions={<HeaderActions navigation={navigation} />}>
      <View style={columnStyle('wide')}>
        <Pills
          scroll
          label={t('meetings.title')}
          options={options}
          value={section}
          onChange={setChoice}
          style={styles.pills}
        />
        {section !== TEAM && (
          <View style={styles.zone}>
            <ZoneSwitch at={lists[section][0] && timeOf(lists[section][0])} />
          </View>
        )}
      </View>
      {section === TEAM ? (
        <TeamDay {...{meetings, now}} onOpen={open} />
      ) : (
        <QueryState
          query={query}
          skeleton="cards"
          isEmpty={() => lists[section].length === 0}
          empty={{
            icon: CalendarDaysIcon,
            title: t(`meetings.empty.${section}`),
            hint: t(
              exhibitorId ? 'meetings.list.staffHint' : 'meetings.list.hint',
            ),
          }}>
          {() => (
            <Grid
              data={lists[section]}
              contentContainerStyle={styles.cards}
              renderItem={({item}) => (
                <MeetingCard
                  meeting={item}
                  onPress={() => open(item)}
                  {...{section, userId, now}}
                />
              )}
            />
          )}
        </QueryState>
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  pills: {padding: space.lg, paddingBottom: space.sm},
  zone: {paddingHorizontal: space.lg},
  cards: {paddingTop: space.sm},
});
