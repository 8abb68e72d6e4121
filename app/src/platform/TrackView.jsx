import {StyleSheet} from 'react-native';
import {RTCView} from 'react-native-webrtc';
import {streamUrlOf} from './webrtc';

/** Fills its parent with a video track. */
export default function TrackView({track, fit, mirrored}) {
  return (
    <RTCView
      streamURL={streamUrlOf(track)}
      objectFit={fit}
      mirror={mirrored}
      style={StyleSheet.absoluteFill}
    />
  );
}
