// Who is speaking. Each person measures their own microphone, so that one who is on nobody's
// page, and whom nobody hears yet, can still be noticed.
import {SECOND} from '@exhibition/rules/time';
import {createMeter} from '../../platform/webrtc';

const READ_EVERY = 250;
const LOUD_ENOUGH = 0.06;
const TELL_EVERY = 1.5 * SECOND;
const SHOWN_FOR = 2 * SECOND;

/** Reports the loudness of `track`, and calls `onSpeech` now and then while it is loud. */
export function listenTo(track, {sender, onLevel, onSpeech}) {
  const meter = createMeter(track);
  let toldAt = 0;
  async function read() {
    const level = await meter.read(sender()).catch(() => undefined);
    onLevel(level);
    const isDue = Date.now() - toldAt > TELL_EVERY;
    if (track.enabled && level > LOUD_ENOUGH && isDue) {
      toldAt = Date.now();
      onSpeech();
    }
  }
  const timer = setInterval(read, READ_EVERY);
  return () => {
    clearInterval(timer);
    meter.stop();
  };
}

export function createSpeakers(onChange) {
  const spokeAt = new Map();
  const timers = new Map();
  return {
    hear({userId}) {
      spokeAt.set(userId, Date.now());
      clearTimeout(timers.get(userId));
      const fallSilent = () => {
        timers.delete(userId);
        onChange();
      };
      timers.set(userId, setTimeout(fallSilent, SHOWN_FOR));
      onChange();
    },
    of: userId => ({
      spokeAt: spokeAt.get(userId),
      isSpeaking: timers.has(userId),
    }),
    stop: () => timers.forEach(timer => clearTimeout(timer)),
  };
}
