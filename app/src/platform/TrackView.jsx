import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {MediaStream, RTCView} from 'react-native-webrtc';

/** Fills its parent with a video track. */
export default function TrackView({track, fit, mirrored}) {
  const [url, setUrl] = useState();
  useEffect(() => {
    const stream = new MediaStream([track]);
    setUrl(stream.toURL());
    // The track belongs to the call, and may be shown again.
    return () => stream.release(false);
  }, [track]);

  return (
    <RTCView
      streamURL={url}
      objectFit={fit}
      mirror={mirrored}
      style={StyleSheet.absoluteFill}
    />
  );
}
