// The person's own microphone, camera and screen.
import {createQueue} from '@exhibition/rules/queue';
import {KIND_OF_SOURCE} from '@exhibition/rules/rooms';
import {capture, captureScreen, releaseTrack} from '../../platform/webrtc';

const CONSTRAINTS = {
  mic: {echoCancellation: true, noiseSuppression: true},
  camera: {width: 640, height: 360, frameRate: 20, facingMode: 'user'},
  screen: {width: {max: 1920}, height: {max: 1080}, frameRate: 5},
};

// Browsers give the first name, and phones the second.
const isRefusal = ({name}) =>
  name === 'NotAllowedError' || name === 'SecurityError';

export const canShareScreen = Boolean(captureScreen);

/** `state()` gives `tracks` by source, `muted`, and a `problem`: `denied`, `missing` or `screen`. */
export function createDevices(onChange) {
  const inTurn = createQueue();
  let state = {tracks: {}, muted: true, problem: undefined};
  let isClosed = false;

  function update(changes) {
    state = {...state, ...changes};
    if (state.tracks.mic) {
      state.tracks.mic.enabled = !state.muted;
    }
    onChange();
  }

  function turnOff(source) {
    const {[source]: track, ...tracks} = state.tracks;
    if (track) {
      releaseTrack(track);
      update({tracks, muted: state.muted || source === 'mic'});
    }
  }

  function adopt(source, track) {
    if (isClosed) {
      releaseTrack(track);
      return;
    }
    // Unplugged, or stopped with the browser's own button.
    track.onended = () => turnOff(source);
    update({
      tracks: {...state.tracks, [source]: track},
      muted: state.muted && source !== 'mic',
    });
  }

  /** Opens all of `sources`, or none. Gives the problem, if there is one. */
  async function open(sources) {
    const kinds = sources.map(source => KIND_OF_SOURCE[source]);
    try {
      const tracks = await capture(
        Object.fromEntries(sources.map((s, n) => [kinds[n], CONSTRAINTS[s]])),
      );
      if (tracks.length < sources.length) {
        tracks.forEach(releaseTrack);
        return 'denied';
      }
      tracks.forEach(track => adopt(sources[kinds.indexOf(track.kind)], track));
    } catch (error) {
      return isRefusal(error) ? 'denied' : 'missing';
    }
  }

  async function turnOn(source) {
    if (!state.tracks[source]) {
      update({problem: await open([source])});
    }
  }

  return {
    state: () => state,

    /** Asks for both at once. A refusal of either leaves both off. */
    check: ({muted}) =>
      inTurn(async () => {
        const problem = await open(['mic', 'camera']);
        // Many a desk has a microphone and no camera.
        if (problem === 'missing' && (await open(['mic']))) {
          await open(['camera']);
        }
        update({problem, muted: muted || !state.tracks.mic});
      }),

    setMic: isOn =>
      inTurn(async () => {
        if (isOn) {
          await turnOn('mic');
        }
        update({muted: !isOn || !state.tracks.mic});
      }),

    setCamera: isOn => inTurn(() => (isOn ? turnOn : turnOff)('camera')),

    // Not in turn: the browser's chooser may stay open for long, and muting must not wait for it.
    async setScreen(isOn) {
      const track =
        isOn &&
        (await captureScreen(CONSTRAINTS.screen).catch(error => {
          // Closing the chooser is a refusal too, and needs no explanation.
          update({problem: isRefusal(error) ? state.problem : 'screen'});
        }));
      turnOff('screen');
      if (track) {
        adopt('screen', track);
      }
    },

    dismissProblem: () => update({problem: undefined}),

    close() {
      isClosed = true;
      Object.keys(state.tracks).forEach(turnOff);
    },
  };
}
