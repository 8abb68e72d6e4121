import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ComputerDesktopIcon from 'react-native-heroicons/outline/ComputerDesktopIcon';
import ServerIcon from 'react-native-heroicons/outline/ServerIcon';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Banner from '../../../components/ui/Banner';
import Card from '../../../components/ui/Card';
import Pills from '../../../components/ui/Pills';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import Player from '../Player';
import BroadcastStatus from './BroadcastStatus';
import CrewPage from './CrewPage';
import DeviceField from './DeviceField';
import EncoderDetails from './EncoderDetails';
import LiveCaptions from './LiveCaptions';
import Microphone from './Microphone';
import Preview from './Preview';
import RecordingTools from './RecordingTools';
import StudioButtons from './StudioButtons';
import useBroadcast from './useBroadcast';
import useCameraGuard from './useCameraGuard';
import useDevice from './useDevice';
import useScreen, {canShareScreen} from './useScreen';
import useStudio from './useStudio';

const SOURCE_ICONS = {
  camera: VideoCameraIcon,
  screen: ComputerDesktopIcon,
  encoder: ServerIcon,
};

/** The chosen `source`, its devices, and the `inputs` to send once they are all open. */
function useSources() {
  const [usesEncoder, setUsesEncoder] = useState(false);
  const screen = useScreen();
  const inBrowser = screen.track ? 'screen' : 'camera';
  const source = usesEncoder ? 'encoder' : inBrowser;
  const camera = useDevice('camera', source === 'camera');
  const microphone = useDevice('microphone', !usesEncoder);
  const track = screen.track ?? camera.track;
  const sound = microphone.track;
  const inputs = useMemo(
    () =>
      track && sound && {picture: {kind: inBrowser, track}, microphone: sound},
    [inBrowser, track, sound],
  );

  async function choose(next) {
    if (next !== 'screen') {
      screen.stop();
      setUsesEncoder(next === 'encoder');
    } else if (await screen.share()) {
      setUsesEncoder(false);
    }
  }

  return {source, choose, camera, screen, microphone, track, inputs};
}

function Presenting({seminar}) {
  const {t} = useTranslation();
  const {source, choose, camera, screen, microphone, track, inputs} =
    useSources();
  const broadcast = useBroadcast(seminar, inputs);
  useCameraGuard(broadcast, camera, screen);
  const {data: studio} = useStudio(seminar);
  const usesEncoder = source === 'encoder';
  const isLive = seminar.state === 'live';
  const isEncoderOn = usesEncoder && studio?.source === 'rtmp';
  const isTaken =
    Boolean(studio?.source) && broadcast.phase === 'off' && !isEncoderOn;

  const sources = Object.entries(SOURCE_ICONS)
    .filter(([value]) => value !== 'screen' || canShareScreen())
    .filter(([value]) => value !== 'encoder' || !broadcast.isOn)
    .map(([value, icon]) => ({
      value,
      icon,
      label: t(`streams.source.${value}`),
    }));
  const facts = studio && [
    t('streams.studio.viewers', {number: studio.viewers}),
    ...studio.interpreting.map(tag =>
      t('streams.studio.interpreting', {language: LANGUAGE_NAMES[tag]}),
    ),
  ];

  return (
    <>
      {usesEncoder ? (
        <Player muted seminar={seminar} />
      ) : (
        <Preview track={track} />
      )}
      <BroadcastStatus
        broadcast={isEncoderOn ? {phase: 'onAir'} : broadcast}
        facts={facts}
      />
      {isTaken && <Banner message={t('streams.studio.otherSender')} />}
      <StudioButtons
        seminar={seminar}
        broadcast={broadcast}
        usesEncoder={usesEncoder}
        isReady={usesEncoder || Boolean(inputs)}
      />
      <Card title={t('streams.studio.source')}>
        <Pills
          label={t('streams.studio.source')}
          options={sources}
          value={source}
          onChange={choose}
        />
        {source === 'camera' && <DeviceField device={camera} />}
        {usesEncoder ? (
          <EncoderDetails seminar={seminar} />
        ) : (
          <Microphone device={microphone} />
        )}
      </Card>
      {isLive && <LiveCaptions seminar={seminar} />}
    </>
  );
}

function Desk({seminar}) {
  const {role} = useCurrentEvent();
  return seminar.state === 'ended' ? (
    <>
      <Player seminar={seminar} />
      <RecordingTools event={{role}} seminar={seminar} />
    </>
  ) : (
    <Presenting seminar={seminar} />
  );
}

export default function Studio({route}) {
  const {t} = useTranslation();
  return (
    <CrewPage
      title={t('streams.studio.title')}
      seminarId={route.params.seminarId}
      isFor={seminar => seminar.isHost}
      Desk={Desk}
    />
  );
}
