import {useEffect, useEffectEvent} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {useQrOutput} from './qrOutput';

/** Where a refused permission can be given after all. A browser has no such place to open. */
export const openCameraSettings = () => Linking.openSettings();

// Longer than the system takes to list its cameras.
const NO_CAMERA_AFTER_MS = 3000;

/**
 * Fills its parent with the camera's picture, asking for permission first. `onRead` gets the
 * text of a QR code over and over while it is in view. `onFail` gets `denied` or `unavailable`.
 */
export default function QrCamera({onRead, onFail}) {
  const {hasPermission, requestPermission} = useCameraPermission();
  const [back, front] = [useCameraDevice('back'), useCameraDevice('front')];
  const device = back ?? front;
  const output = useQrOutput(onRead);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        isGranted => isGranted || fail('denied'),
        () => fail('denied'),
      );
    } else if (!device) {
      const timer = setTimeout(() => fail('unavailable'), NO_CAMERA_AFTER_MS);
      return () => clearTimeout(timer);
    }
  }, [hasPermission, requestPermission, device]);

  return hasPermission && device ? (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      onError={() => onFail('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
