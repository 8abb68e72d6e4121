import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ComputerDesktopIcon from 'react-native-heroicons/outline/ComputerDesktopIcon';
import PhoneXMarkIcon from 'react-native-heroicons/outline/PhoneXMarkIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import {toast} from '../../../components/ui/toast';
import useCloseWarning from '../../../hooks/useCloseWarning';
import {canShareScreen} from '../../../services/rooms/devices';
import {space} from '../../../theme';
import {Capsule, Control, DeviceSwitches} from '../Controls';
import PeopleSheet from '../people/PeopleSheet';
import {placeName} from '../placeName';
import CallNotices from './CallNotices';
import Stage from './Stage';

function ScreenSwitch({client, state: {devices, others}}) {
  const {t} = useTranslation();
  const isSharing = Boolean(devices.tracks.screen);
  const sharer = others.find(({streams}) => streams.screen);
  return (
    <Control
      icon={ComputerDesktopIcon}
      look={isSharing ? 'marked' : 'usual'}
      label={t(isSharing ? 'rooms.screen.stop' : 'rooms.screen.share')}
      onPress={() =>
        sharer && !isSharing
          ? toast.info(t('rooms.screen.taken', {name: sharer.name}))
          : client.devices.setScreen(!isSharing)
      }
    />
  );
}

function statusOf({self, others, isRinging, breakoutSizes}, t) {
  if (breakoutSizes.length > 0) {
    return placeName(self?.breakout, t);
  }
  if (isRinging) {
    return t('rooms.ringing');
  }
  return others.length === 0
    ? t('rooms.alone')
    : t('rooms.people.count', {number: others.length + 1});
}

export default function Call({client, state, room}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isListOpen, setListOpen] = useState(false);
  useCloseWarning(true);

  const controls = (
    <Capsule>
      <DeviceSwitches client={client} devices={state.devices} />
      {canShareScreen && <ScreenSwitch client={client} state={state} />}
      <Control
        icon={UsersIcon}
        label={t('rooms.people.title')}
        onPress={() => setListOpen(true)}
      />
      <Control
        icon={PhoneXMarkIcon}
        look="danger"
        label={t('rooms.leave')}
        onPress={() => navigation.goBack()}
      />
    </Capsule>
  );
  return (
    <Screen
      background="navy"
      width="full"
      scroll={false}
      style={styles.content}
      header={<Header flat title={room.title} subtitle={statusOf(state, t)} />}
      footer={controls}>
      <CallNotices client={client} state={state} />
      <Stage client={client} state={state} />
      {isListOpen && (
        <PeopleSheet
          client={client}
          state={state}
          onClose={() => setListOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.sm, paddingTop: space.md, paddingHorizontal: space.md},
});
