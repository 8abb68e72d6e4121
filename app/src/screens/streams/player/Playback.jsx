import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SpeakerWaveIcon from 'react-native-heroicons/outline/SpeakerWaveIcon';
import {playbackChoice, playlistUrl} from '@exhibition/rules/streams';
import {SECOND} from '@exhibition/rules/time';
import Icon from '../../../components/ui/Icon';
import useFileSource from '../../../hooks/useFileSource';
import useOnline from '../../../hooks/useOnline';
import StreamVideo from '../../../platform/StreamVideo';
import {colors, space} from '../../../theme';
import Frame from '../Frame';
import Choices from './Choices';
import useRecovery from './useRecovery';

// About what a player has in hand. A host who only changes camera is back before it runs out.
const UNNOTICED = 3 * SECOND;

function useLasting(isSo) {
  const [hasLasted, setLasted] = useState(isSo);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(isSo), isSo ? UNNOTICED : 0);
    return () => clearTimeout(timer);
  }, [isSo]);
  return hasLasted;
}

/** Plays `stream`, and starts again by itself after a failure, from where a recording was. */
export default function Playback({stream, chosen, onChoose, muted, onEnd}) {
  const {t, i18n} = useTranslation();
  const video = useRef(null);
  const position = useRef(0);
  const choice = playbackChoice(stream, i18n.language, chosen);
  const source = useFileSource(playlistUrl(stream, choice));
  const isLive = stream.edition === 'live';
  const isOnline = useOnline();
  const isInterrupted = useLasting(isLive && !(stream.onAir && isOnline));
  const {attempt, isRecovering, fail, playing} = useRecovery(isInterrupted);
  // A screen that another covers stays mounted, and must not go on talking.
  const isShown = useIsFocused() && source;

  function advance(seconds) {
    position.current = seconds;
    playing();
  }

  const notice = (isInterrupted || isRecovering) && {
    busy: true,
    title: t('streams.player.reconnecting'),
    hint: isLive && !stream.onAir && t('streams.player.interrupted'),
  };

  return (
    <View style={styles.playback}>
      <Frame notice={notice}>
        {isShown && (
          <StreamVideo
            ref={video}
            key={[source.uri, attempt, !isLive && stream.captions].join()}
            uri={source.uri}
            startAt={isLive ? undefined : position.current}
            captions={choice.captions === 'off' ? undefined : choice.captions}
            label={t('streams.player.video')}
            muted={muted}
            onTime={advance}
            onEnd={onEnd}
            onError={fail}
          />
        )}
        {choice.quality === 'audio' && !notice && (
          <View style={styles.soundOnly}>
            <Icon icon={SpeakerWaveIcon} size={48} color={colors.onPrimary} />
          </View>
        )}
      </Frame>
      <Choices
        stream={stream}
        choice={choice}
        onChoose={onChoose}
        onFullScreen={() => video.current?.showFullScreen()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  playback: {gap: space.sm},
  soundOnly: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
