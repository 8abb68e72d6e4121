import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import ComputerDesktopIcon from 'react-native-heroicons/outline/ComputerDesktopIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';
import {useDispatch, useSelector} from 'react-redux';
import OfflineStrip from '../../components/OfflineStrip';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useEntryErrorText from '../../hooks/useEntryErrorText';
import useSession from '../../hooks/useSession';
import {keepInHistory, openConsole} from '../../platform/links';
import {selectRefusal} from '../../store/core';
import {enterEvent, useEventsQuery} from '../../store/events';
import EventCard from './EventCard';
import UnlockSheet from './UnlockSheet';

function Refusal() {
  const {t} = useTranslation();
  const refusal = useSelector(selectRefusal);
  const describe = useEntryErrorText();
  if (!refusal) {
    return null;
  }
  const reason = describe(refusal);
  const message = refusal.eventName
    ? t('events.picker.refused', {name: refusal.eventName, reason})
    : reason;
  return <Banner tone="warning" message={message} />;
}

export default function EventPicker({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {user} = useSession();
  const current = useCurrentEvent();
  const events = useEventsQuery(undefined, {refetchOnMountOrArgChange: true});
  const [unlocking, setUnlocking] = useState();
  const runsEvents =
    user?.isAdmin || events.data?.items.some(({role}) => role === 'organiser');

  function open(event) {
    setUnlocking(event.locked ? event : undefined);
    if (event.id === current?.eventId) {
      navigation.popToTop();
    } else if (!event.locked) {
      keepInHistory();
      dispatch(enterEvent(event));
    }
  }

  const header = (
    <>
      <Header
        title={t('events.picker.title')}
        subtitle={user?.email}
        onBack={current && navigation.goBack}
        actions={
          <IconButton
            variant="onNavy"
            icon={Cog6ToothIcon}
            label={t('accounts.settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <OfflineStrip />
    </>
  );
  const empty = {
    icon: TicketIcon,
    title: t('events.picker.empty'),
    hint: t(
      user?.isAdmin ? 'events.picker.emptyAdmin' : 'events.picker.emptyHint',
    ),
    action: {label: t('events.picker.checkAgain'), onPress: events.refetch},
  };

  return (
    <Screen header={header} width="text">
      <Refusal />
      <QueryState query={events} skeleton="cards" empty={empty}>
        {({items}) =>
          items.map(event => (
            <EventCard
              key={event.id}
              event={event}
              onPress={() => open(event)}
            />
          ))
        }
      </QueryState>
      {openConsole && runsEvents && (
        <Button
          variant="secondary"
          icon={ComputerDesktopIcon}
          label={t('events.picker.console')}
          onPress={openConsole}
        />
      )}
      {unlocking && (
        <UnlockSheet
          event={unlocking}
          onClose={() => setUnlocking(undefined)}
          onUnlocked={open}
        />
      )}
    </Screen>
  );
}
