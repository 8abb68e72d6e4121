import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import OfflineStrip from '../../components/OfflineStrip';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import useErrorText from '../../hooks/useErrorText';
import useSession from '../../hooks/useSession';
import {colors, radii, space} from '../../theme';
import {Capsule, DeviceSwitches} from './Controls';
import DeviceProblem from './DeviceProblem';
import Tile from './Tile';

function MicLevel({client}) {
  const {t} = useTranslation();
  const [level, setLevel] = useState();
  useEffect(() => client.on('level', setLevel), [client]);
  if (level === undefined) {
    return null;
  }
  // Speech is far below full scale, and the root makes it fill the bar.
  const percent = Math.round(100 * Math.sqrt(Math.min(level, 1)));
  return (
    <View style={styles.level}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.loudness, {width: `${percent}%`}]} />
      </View>
      <Text centered variant="caption" color="onPrimaryMuted">
        {t('rooms.check.speak')}
      </Text>
    </View>
  );
}

export default function DeviceCheck({client, state, roomName, room}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {errorText} = useErrorText();
  const {user} = useSession();
  const {status, failure, devices} = state;

  const header = (
    <>
      <Header
        flat
        title={room.title}
        subtitle={t('rooms.check.title')}
        onBack={navigation.goBack}
      />
      <OfflineStrip />
    </>
  );
  const footer = (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={
            failure.error === 'elsewhere'
              ? t('rooms.elsewhere')
              : errorText(failure)
          }
        />
      )}
      <Button
        variant="tonal"
        label={t('rooms.join')}
        busy={status === 'joining'}
        // The failure arrives in the state.
        onPress={() => client.join(roomName).catch(() => {})}
      />
    </>
  );
  return (
    <Screen
      background="navy"
      width="form"
      header={header}
      footer={footer}
      style={styles.content}>
      <DeviceProblem problem={devices.problem} />
      <Tile
        isSelf
        name={user.name}
        track={devices.tracks.camera}
        muted={devices.muted}
        style={styles.preview}
      />
      <Capsule>
        <DeviceSwitches client={client} devices={devices} />
      </Capsule>
      {!devices.muted && <MicLevel client={client} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  preview: {aspectRatio: 4 / 3},
  level: {alignItems: 'center', gap: space.sm},
  track: {
    flexDirection: 'row',
    width: 160,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  loudness: {backgroundColor: colors.accent},
});
