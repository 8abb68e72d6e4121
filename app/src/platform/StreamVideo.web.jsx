import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

const FILLING = {position: 'absolute', width: '100%', height: '100%'};

const SETTINGS = {
  // Two segments behind the newest, catching up a little faster after a stall.
  liveSyncDurationCount: 2,
  liveMaxLatencyDurationCount: 8,
  maxLiveSyncPlaybackRate: 1.1,
  backBufferLength: 60,
};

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
  const [listed, setListed] = useState();
  const fail = useEffectEvent(onError);
  const firstStart = useRef(startAt);

  // Some browsers play sound only from an element that was asked to during a press, and the
  // stream is attached too late for that. Attaching it ends this request, and `autoPlay` takes over.
  useLayoutEffect(() => {
    video.current.play().catch(() => {});
  }, []);

  useEffect(() => {
    let hls;
    let isClosed = false;
    import('hls.js')
      .then(({default: Hls}) => {
        if (isClosed) {
          return;
        }
        hls = new Hls({...SETTINGS, startPosition: firstStart.current ?? -1});
        hls.on(Hls.Events.ERROR, (_, {fatal}) => fatal && fail());
        hls.on(Hls.Events.SUBTITLE_TRACKS_UPDATED, () => setListed({hls}));
        hls.loadSource(uri);
        hls.attachMedia(video.current);
      })
      .catch(() => isClosed || fail());
    return () => {
      isClosed = true;
      hls?.destroy();
    };
  }, [uri]);

  useEffect(() => {
    if (listed) {
      const {hls} = listed;
      hls.subtitleTrack = hls.subtitleTracks.findIndex(
        track => track.lang === captions,
      );
    }
  }, [listed, captions]);

  useImperativeHandle(ref, () => ({
    // Safari on an iPhone has only the older call. Either refuses before there is a picture.
    async showFullScreen() {
      const {requestFullscreen, webkitEnterFullscreen} = video.current;
      await (requestFullscreen ?? webkitEnterFullscreen).call(video.current);
    },
  }));

  // A browser that will not start by itself shows its play button.
  return (
    <video
      ref={video}
      controls
      autoPlay
      playsInline
      muted={muted}
      aria-label={label}
      onTimeUpdate={({target}) =>
        target.currentTime && onTime(target.currentTime)
      }
      onEnded={onEnd}
      style={FILLING}
    />
  );
}
