import InCallManager from 'react-native-incall-manager';
import {RING_TIME} from '@exhibition/rules/rooms';
import {SECOND} from '@exhibition/rules/time';

// Android reads these as pause, buzz, pause, buzz. iOS buzzes briefly after each.
const BEAT = 1.5 * SECOND;
const BUZZES = [0, ...Array(RING_TIME / BEAT - 1).fill(BEAT)];

/** Rings until the function that it gives is called. */
export function startRinging() {
  // Android runs no timer of ours in the background, so there the ring must end by itself.
  const seconds = RING_TIME / SECOND;
  InCallManager.startRingtone('_DEFAULT_', BUZZES, 'default', seconds);
  return () => InCallManager.stopRingtone();
}
