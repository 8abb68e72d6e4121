import {RING_TIME} from '@exhibition/rules/rooms';
import {SECOND} from '@exhibition/rules/time';

const NOTES = [659, 523];
const NOTE_SECONDS = 0.35;
const REPEAT_SECONDS = 2.5;

/** Rings until the function that it gives is called. A page that nobody has touched stays silent. */
export function startRinging() {
  const context = new AudioContext();
  const tone = new OscillatorNode(context);
  const volume = new GainNode(context, {gain: 0});
  // Planned in advance, since a hidden tab's timers are slowed.
  for (let start = 0; start < RING_TIME / SECOND; start += REPEAT_SECONDS) {
    NOTES.forEach((pitch, n) => {
      const at = start + n * NOTE_SECONDS;
      tone.frequency.setValueAtTime(pitch, at);
      volume.gain.setValueAtTime(0.15, at).setTargetAtTime(0, at, 0.15);
    });
  }
  tone.connect(volume).connect(context.destination);
  tone.start();
  return () => context.close();
}
