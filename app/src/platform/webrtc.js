import {Linking} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  RTCPeerConnection,
  RTCRtpSender,
  mediaDevices,
} from 'react-native-webrtc';

export const newConnection = settings => new RTCPeerConnection(settings);

export const videoCodecs = () => RTCRtpSender.getCapabilities('video').codecs;

/** Gives tracks. A phone leaves out one whose permission is refused, and rejects only if all are. */
export async function capture(constraints) {
  const stream = await mediaDevices.getUserMedia(constraints);
  const tracks = stream.getTracks();
  stream.release(false);
  return tracks;
}

export const captureScreen = undefined;

/** `stop` alone would leave the camera or microphone claimed. */
export function releaseTrack(track) {
  track.stop();
  track.release();
}

export const openDeviceSettings = () => Linking.openSettings();

/** Uses the loudspeaker or a headset, and keeps the screen awake. Gives the way to stop. */
export function holdAudio() {
  InCallManager.start({media: 'video'});
  return () => InCallManager.stop();
}

/** A phone plays every sound that it receives by itself. */
export const playSound = () => () => {};

/** `read(sender)` gives the loudness from 0 to 1. A phone knows it only of a track being sent. */
export const createMeter = () => ({
  async read(sender) {
    const reports = [...((await sender?.getStats())?.values() ?? [])];
    return reports.find(({type}) => type === 'media-source')?.audioLevel;
  },
  stop() {},
});
