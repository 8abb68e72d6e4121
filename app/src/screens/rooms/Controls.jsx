import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import VideoCameraSlashIcon from 'react-native-heroicons/outline/VideoCameraSlashIcon';
import Icon from '../../components/ui/Icon';
import Tappable from '../../components/ui/Tappable';
import {colors, radii, shadows, space} from '../../theme';
import MicrophoneSlashIcon from './MicrophoneSlashIcon';

const LOOKS = {
  usual: {ink: colors.onPrimary, fill: colors.raised},
  marked: {ink: colors.primary, fill: colors.surface},
  danger: {ink: colors.onPrimary, fill: colors.danger},
};

export function Capsule({children}) {
  return <View style={styles.capsule}>{children}</View>;
}

export function Control({icon, look = 'usual', ...props}) {
  const {ink, fill} = LOOKS[look];
  return (
    <Tappable
      onNavy={look !== 'marked'}
      style={[styles.control, {backgroundColor: fill}]}
      {...props}>
      <Icon icon={icon} size={24} color={ink} />
    </Tappable>
  );
}

export function DeviceSwitches({client, devices: {muted, tracks}}) {
  const {t} = useTranslation();
  const isSeen = Boolean(tracks.camera);
  return (
    <>
      <Control
        icon={muted ? MicrophoneSlashIcon : MicrophoneIcon}
        look={muted ? 'marked' : 'usual'}
        label={t(muted ? 'rooms.unmute' : 'rooms.mute')}
        onPress={() => client.setMic(muted)}
      />
      <Control
        icon={isSeen ? VideoCameraIcon : VideoCameraSlashIcon}
        look={isSeen ? 'usual' : 'marked'}
        label={t(isSeen ? 'rooms.cameraOff' : 'rooms.cameraOn')}
        onPress={() => client.setCamera(!isSeen)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
    ...shadows.raised,
  },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.pill,
  },
});
