import {useTranslation} from 'react-i18next';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import {useDispatch} from 'react-redux';
import OfflineStrip from '../../components/OfflineStrip';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {eventLeft} from '../../store/core';
import HallKeeper from '../stands/HallKeeper';
import {emptyHall} from '../stands/hall/emptyHall';
import useHall from '../stands/useHall';
import VrFloor from './VrFloor';

export default function VrHall() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {event, eventId} = useCurrentEvent();
  const {query, categoryNames} = useHall();
  const leaveFor = path => window.location.assign(`/events/${eventId}/${path}`);

  const header = (
    <>
      <Header
        flat
        title={event.name}
        subtitle={t('vr.title')}
        actions={
          <>
            <IconButton
              variant="onNavy"
              icon={BuildingStorefrontIcon}
              label={t('stands.stand.toHall')}
              onPress={() => leaveFor('hall')}
            />
            <IconButton
              variant="onNavy"
              icon={ArrowsRightLeftIcon}
              label={t('events.switch')}
              onPress={() => dispatch(eventLeft())}
            />
          </>
        }
      />
      <OfflineStrip />
    </>
  );
  return (
    <Screen scroll={false} header={header}>
      <HallKeeper />
      <QueryState query={query} skeleton="cards" empty={emptyHall(t)}>
        {({items}) => (
          <VrFloor
            stands={items}
            categoryNames={categoryNames}
            leaveFor={leaveFor}
          />
        )}
      </QueryState>
    </Screen>
  );
}
