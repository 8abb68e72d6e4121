import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import {listenToFloor} from '../../../services/studio/floor';
import Player from '../Player';
import BroadcastStatus from './BroadcastStatus';
import CrewPage from './CrewPage';
import Microphone from './Microphone';
import useBroadcast from './useBroadcast';
import useDevice from './useDevice';

/** Plays the speaker. `sound` is their format, which the interpreter's must match. */
function useFloor(seminarId) {
  const [sound, setSound] = useState();
  const [isUnsupported, setUnsupported] = useState(false);
  useEffect(
    () =>
      listenToFloor(seminarId, {
        onFormat: setSound,
        onUnsupported: () => setUnsupported(true),
      }),
    [seminarId],
  );
  return {sound, isUnsupported};
}

function Interpreting({seminar}) {
  const {t} = useTranslation();
  const {sound, isUnsupported} = useFloor(seminar.id);
  const microphone = useDevice('microphone', true);
  const {track} = microphone;
  const inputs = useMemo(
    () => track && sound && {microphone: track, sound},
    [track, sound],
  );
  const broadcast = useBroadcast(seminar, inputs, seminar.interprets);
  const language = LANGUAGE_NAMES[seminar.interprets];

  return (
    <>
      <BroadcastStatus
        broadcast={broadcast}
        facts={[t('streams.studio.interpreting', {language})]}
      />
      {isUnsupported && (
        <Banner tone="danger" message={t('streams.problem.browser')} />
      )}
      {broadcast.isOn ? (
        <Button
          variant="secondary"
          label={t('streams.studio.stopSending')}
          onPress={broadcast.stop}
        />
      ) : (
        <Button
          icon={SignalIcon}
          label={t('streams.booth.start')}
          disabled={!track}
          onPress={broadcast.start}
        />
      )}
      <Card>
        <Text color="muted">{t('streams.booth.hint')}</Text>
        <Microphone device={microphone} />
      </Card>
    </>
  );
}

function Desk({seminar}) {
  const hasEnded = seminar.state === 'ended';
  return (
    <>
      <Player muted={!hasEnded} seminar={seminar} />
      {!hasEnded && <Interpreting seminar={seminar} />}
    </>
  );
}

export default function Booth({route}) {
  const {t} = useTranslation();
  return (
    <CrewPage
      title={t('streams.booth.title')}
      seminarId={route.params.seminarId}
      isFor={seminar => Boolean(seminar.interprets)}
      Desk={Desk}
    />
  );
}
