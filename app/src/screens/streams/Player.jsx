import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import {SECOND} from '@exhibition/rules/time';
import useErrorText from '../../hooks/useErrorText';
import Frame from './Frame';
import Playback from './player/Playback';
import useStream from './useStream';

// Viewers are a few seconds behind, and should hear the speaker's last words.
const PLAY_OUT = 5 * SECOND;

/** The live stream as it last was on air, for a moment after its seminar has ended. */
function usePlayOut(seminar, stream) {
  const [last, setLast] = useState();
  const hasEnded = seminar.state === 'ended' || stream?.edition === 'recording';
  const onAir = stream?.onAir ? stream : undefined;
  if (!hasEnded && last !== onAir) {
    setLast(onAir);
  }
  useEffect(() => {
    if (hasEnded) {
      const timer = setTimeout(() => setLast(undefined), PLAY_OUT);
      return () => clearTimeout(timer);
    }
  }, [hasEnded]);
  return {hasEnded, last, finish: () => setLast(undefined)};
}

function SeminarPlayer({seminar, muted}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {currentData: stream, error, refetch} = useStream(seminar);
  const {hasEnded, last, finish} = usePlayOut(seminar, stream);
  const [chosen, setChosen] = useState({});
  const [wantsRecording, setWantsRecording] = useState(false);
  const hasRecording = stream?.edition === 'recording';

  const playing = hasEnded
    ? (last ?? (hasRecording && wantsRecording && stream))
    : stream?.edition && stream;
  if (playing) {
    return (
      <Playback
        key={playing.edition}
        stream={playing}
        chosen={chosen}
        onChoose={change => setChosen({...chosen, ...change})}
        muted={muted}
        onEnd={finish}
      />
    );
  }

  function notice() {
    if (!stream && error) {
      return {
        icon: ExclamationTriangleIcon,
        title: t(hasEnded ? 'streams.player.ended' : 'common.ui.loadFailed'),
        hint: errorText(error),
        action: {label: t('common.retry'), onPress: refetch},
      };
    }
    if (hasEnded) {
      return {
        icon: CheckCircleIcon,
        title: t('streams.player.ended'),
        hint: stream && !stream.edition && t('streams.player.noRecording'),
        action: hasRecording && {
          icon: PlayIcon,
          label: t('streams.player.watchRecording'),
          onPress: () => setWantsRecording(true),
        },
      };
    }
    if (seminar.state === 'scheduled') {
      return {
        icon: ClockIcon,
        title: t('streams.player.notStarted'),
        hint: t('streams.player.startsItself'),
      };
    }
    return {
      busy: true,
      title: t(stream ? 'streams.player.waiting' : 'common.loading'),
    };
  }

  return <Frame notice={notice()} />;
}

/** A seminar's video area in every state: waiting, live, reconnecting, ended and recorded. */
export default function Player(props) {
  return <SeminarPlayer key={props.seminar.id} {...props} />;
}
