import {useImperativeHandle, useLayoutEffect, useMemo, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Video from 'react-native-video';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {SECOND} from '@exhibition/rules/time';

// Android rewrites language tags, and iOS translates names, so each goes by what it leaves alone.
const captionTrack = tag =>
  Platform.OS === 'android'
    ? {type: 'title', value: LANGUAGE_NAMES[tag]}
    : {type: 'language', value: tag};

/**
 * Plays the HLS playlist at `uri` with the platform's controls, from `startAt` seconds if given.
 * Mount a new one for another `uri`. Its `ref` has `showFullScreen`.
 */
export default function StreamVideo({
  ref,
  uri,
  startAt,
  captions,
  label,
  muted,
  onTime,
  onEnd,
  onError,
}) {
  const video = useRef(null);
  const firstStart = useRef(startAt);
  const source = useMemo(
    () => ({
      uri,
      type: 'm3u8',
      startPosition: firstStart.current
        ? Math.round(firstStart.current * SECOND)
        : undefined,
    }),
    [uri],
  );
  const textTrack = useMemo(
    () => (captions ? captionTrack(captions) : {type: 'disabled'}),
    [captions],
  );
  useImperativeHandle(ref, () => ({
    showFullScreen: () => video.current.presentFullscreenPlayer(),
  }));
  // Full screen is a window of its own, which would outlast the player and stay black.
  useLayoutEffect(() => {
    const player = video.current;
    return () => player.dismissFullscreenPlayer();
  }, []);

  return (
    <Video
      ref={video}
      controls
      source={source}
      muted={muted}
      accessibilityLabel={label}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Otherwise a look at iOS's Control Centre pauses it, and nothing resumes it.
      playWhenInactive
      selectedTextTrack={textTrack}
      progressUpdateInterval={SECOND}
      onProgress={({currentTime}) => onTime(currentTime)}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
