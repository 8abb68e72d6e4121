export const newConnection = settings => new RTCPeerConnection(settings);

export const videoCodecs = () => RTCRtpReceiver.getCapabilities('video').codecs;

// Being async turns the lack of `mediaDevices` on a page without HTTPS into a rejection.
export const capture = async constraints =>
  (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();

/** Missing in the browsers of phones. */
export const captureScreen =
  navigator.mediaDevices?.getDisplayMedia &&
  (async video => {
    const stream = await navigator.mediaDevices.getDisplayMedia({video});
    const [track] = stream.getVideoTracks();
    track.contentHint = 'detail';
    return track;
  });

export const releaseTrack = track => track.stop();

export const openDeviceSettings = undefined;

export const holdAudio = () => () => {};

/** Gives the way to stop. */
export function playSound(track) {
  const audio = document.createElement('audio');
  Object.assign(audio, {autoplay: true, srcObject: new MediaStream([track])});
  document.body.append(audio);
  return () => {
    audio.srcObject = null;
    audio.remove();
  };
}

/** `read()` gives the loudness from 0 to 1. */
export function createMeter(track) {
  const context = new AudioContext();
  // The longest window, so that no word falls between two readings.
  const analyser = new AnalyserNode(context, {fftSize: 16384});
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
  return {
    async read() {
      analyser.getFloatTimeDomainData(samples);
      return samples.reduce((peak, one) => Math.max(peak, Math.abs(one)), 0);
    },
    stop: () => context.close(),
  };
}
