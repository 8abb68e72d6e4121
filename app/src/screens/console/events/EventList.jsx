import {useLinkProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../../components/ui/Button';
import QueryState from '../../../components/ui/QueryState';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useSession from '../../../hooks/useSession';
import Page from '../parts/Page';
import Table from '../parts/Table';
import useOrganisedEvents from '../useOrganisedEvents';
import EventDates from './EventDates';
import Phase from './Phase';
import SampleShow from './SampleShow';

function EventLink({event}) {
  const {t} = useTranslation('console');
  const link = useLinkProps({screen: 'Overview', params: {eventId: event.id}});
  // Its code is entered where every locked invitation's is.
  const target = event.locked ? {role: 'link', href: '/events'} : link;
  return (
    <Tappable {...target} style={styles.link}>
      <Text variant="rowTitle" color="primary" userText style={styles.name}>
        {event.name}
      </Text>
      {event.locked && (
        <Text variant="caption" color="muted">
          {t('events.list.locked')}
        </Text>
      )}
    </Tappable>
  );
}

const columnsIn = t => [
  {
    key: 'name',
    title: t('events.list.event'),
    flex: 3,
    render: event => <EventLink event={event} />,
  },
  {
    key: 'dates',
    title: t('events.form.when'),
    flex: 3,
    render: event => <EventDates event={event} />,
  },
  {
    key: 'phase',
    title: t('events.form.status'),
    render: event => <Phase event={event} />,
  },
];

export default function EventList({navigation}) {
  const {t} = useTranslation('console');
  const {user} = useSession();
  const {query, events} = useOrganisedEvents();
  const create = {
    label: t('events.create.title'),
    icon: PlusIcon,
    onPress: () => navigation.navigate('NewEvent'),
  };
  const empty = user.isAdmin
    ? {
        title: t('events.list.firstTitle'),
        hint: t('events.list.firstHint'),
        action: create,
      }
    : {
        title: t('events.list.noneTitle'),
        hint: t('events.list.noneHint'),
        action: {
          label: t('events.list.toApp'),
          onPress: () => window.location.assign('/'),
        },
      };

  return (
    <Page
      title={t('events.list.title')}
      actions={user.isAdmin && events.length > 0 && <Button {...create} />}>
      <QueryState
        query={query}
        skeleton="rows"
        isEmpty={() => events.length === 0}
        empty={{icon: CalendarDaysIcon, ...empty}}>
        {() => (
          <Table
            label={t('events.list.title')}
            columns={columnsIn(t)}
            rows={events}
          />
        )}
      </QueryState>
      <SampleShow />
    </Page>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'stretch', justifyContent: 'center', minHeight: 52},
  name: {textDecorationLine: 'underline'},
});
