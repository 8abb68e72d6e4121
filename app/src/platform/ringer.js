import {Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';

/** Rings until the function that it gives is called. */
export function startRinging() {
  InCallManager.startRingtone('_DEFAULT_');
  Vibration.vibrate([0, 1500], true);
  return () => {
    InCallManager.stopRingtone();
    Vibration.cancel();
  };
}
