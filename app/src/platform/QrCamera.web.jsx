import QrScanner from 'qr-scanner';
import {useEffect, useEffectEvent, useRef} from 'react';

export const openCameraSettings = undefined;

const FILLING = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

// The whole of the square that is shown, where the library would read only its middle.
function shownSquare({videoWidth, videoHeight}) {
  const side = Math.min(videoWidth, videoHeight);
  const scaled = Math.min(side, 600);
  return {
    x: (videoWidth - side) / 2,
    y: (videoHeight - side) / 2,
    width: side,
    height: side,
    downScaledWidth: scaled,
    downScaledHeight: scaled,
  };
}

// The scanner reports a refusal as "no camera", so the stream is opened here and handed to it.
// Being async turns the lack of `mediaDevices` on a page without HTTPS into a rejection.
async function openStream() {
  return navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1280},
  });
}

export default function QrCamera({onRead, onFail}) {
  const video = useRef(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    let isClosed = false;
    let scanner;
    const started = openStream().then(async stream => {
      if (!isClosed) {
        video.current.srcObject = stream;
        scanner = new QrScanner(video.current, ({data}) => data && read(data), {
          calculateScanRegion: shownSquare,
          maxScansPerSecond: 15,
        });
        scanner.start().catch(() => isClosed || fail('unavailable'));
      }
      return stream;
    });
    started.catch(
      ({name}) =>
        isClosed || fail(name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      isClosed = true;
      scanner?.destroy();
      started.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, []);

  return <video ref={video} aria-hidden style={FILLING} />;
}
