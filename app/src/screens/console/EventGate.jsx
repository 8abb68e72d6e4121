import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../components/ui/EmptyState';
import QueryState from '../../components/ui/QueryState';
import {useEventQuery} from '../../store/events';
import {space} from '../../theme';

const REFUSALS = [403, 404];

/** Shows `page` with its `event` to an organiser of that event, and explains to anyone else. */
export default function EventGate({eventId, page: EventPage}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const query = useEventQuery({eventId});
  const event = query.currentData;
  const isRefused =
    REFUSALS.includes(query.error?.status) ||
    (event && event.role !== 'organiser');

  if (event && !isRefused) {
    return <EventPage key={eventId} event={event} />;
  }
  return (
    <View role="main" style={styles.page}>
      {isRefused ? (
        <EmptyState
          icon={LockClosedIcon}
          title={t('events.notYours.title')}
          hint={t('events.notYours.hint')}
          action={{
            label: t('events.notYours.action'),
            onPress: () => navigation.navigate('Events'),
          }}
        />
      ) : (
        <QueryState query={{...query, data: undefined}} skeleton="rows" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({page: {flex: 1, padding: space.xxxl}});
