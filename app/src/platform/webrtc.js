import {Linking, PermissionsAndroid, Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  MediaStream,
  RTCPeerConnection,
  RTCRtpSender,
  mediaDevices,
} from 'react-native-webrtc';
import {onForegroundChange} from './foreground';

const ANDROID_12 = 31;

const streams = new WeakMap();
const stopFollowingApp = new WeakMap();

/** What a view needs to show `track`. It lasts until the track is released or its connection closed. */
export function streamUrlOf(track) {
  if (!streams.has(track)) {
    streams.set(track, new MediaStream([track]));
  }
  return streams.get(track).toURL();
}

// The stream must go first: Android crashes on releasing one whose track is gone.
function releaseStreamOf(track) {
  streams.get(track)?.release(false);
  streams.delete(track);
}

class Connection extends RTCPeerConnection {
  close() {
    this.getReceivers().forEach(({track}) => releaseStreamOf(track));
    super.close();
  }
}

export const newConnection = settings => new Connection(settings);

export const videoCodecs = () => RTCRtpSender.getCapabilities('video').codecs;

// Android takes the camera from an app in the background, and does not hand it back.
function filmOnlyInFront(camera) {
  const stop = onForegroundChange(isInFront => (camera.enabled = isInFront));
  stopFollowingApp.set(camera, stop);
}

// If it is refused, the call uses the loudspeaker or a wired headset.
async function askForWirelessHeadset() {
  if (Platform.Version >= ANDROID_12) {
    const {BLUETOOTH_CONNECT} = PermissionsAndroid.PERMISSIONS;
    await PermissionsAndroid.request(BLUETOOTH_CONNECT).catch(() => {});
  }
}

/** Gives tracks. A phone leaves out one whose permission is refused, and rejects only if all are. */
export async function capture(constraints) {
  const stream = await mediaDevices.getUserMedia(constraints);
  const tracks = stream.getTracks();
  stream.release(false);
  if (Platform.OS === 'android') {
    tracks.filter(({kind}) => kind === 'video').forEach(filmOnlyInFront);
    if (tracks.some(({kind}) => kind === 'audio')) {
      await askForWirelessHeadset();
    }
  }
  return tracks;
}

export const captureScreen = undefined;

/** `stop` alone would leave the camera or microphone claimed. */
export function releaseTrack(track) {
  stopFollowingApp.get(track)?.();
  releaseStreamOf(track);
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
