import {useEffect, useRef} from 'react';

const FILLING = {position: 'absolute', width: '100%', height: '100%'};

/** Fills its parent with a video track. It is clear until the first frame. */
export default function TrackView({track, fit, mirrored}) {
  const video = useRef(null);
  useEffect(() => {
    video.current.srcObject = new MediaStream([track]);
  }, [track]);

  const style = {...FILLING, objectFit: fit, scale: mirrored ? '-1 1' : '1'};
  return (
    <video ref={video} autoPlay muted playsInline aria-hidden style={style} />
  );
}
