// The speaker's sound for an interpreter. It skips the playlists, so it is seconds ahead of viewers.
import {unpackFrames} from '@exhibition/rules/streamFrames';
import {socket} from '../socket';

// Seconds of sound in hand, against uneven arrival, and the most that may pile up.
const CUSHION = 0.2;
const MOST_BEHIND = 1;

/** Plays the speaker. `onFormat` hears how that sound is encoded. Gives the way to stop. */
export function listenToFloor(seminarId, {onFormat, onUnsupported}) {
  const context = new AudioContext();
  let decoder;
  let described;
  let playsUntil = 0;

  function play(sound) {
    const {numberOfChannels, numberOfFrames: length, sampleRate} = sound;
    const buffer = new AudioBuffer({numberOfChannels, length, sampleRate});
    for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex += 1) {
      sound.copyTo(buffer.getChannelData(planeIndex), {
        planeIndex,
        format: 'f32-planar',
      });
    }
    sound.close();
    if (playsUntil < context.currentTime) {
      playsUntil = context.currentTime + CUSHION;
    }
    if (playsUntil < context.currentTime + MOST_BEHIND) {
      const source = new AudioBufferSourceNode(context, {buffer});
      source.connect(context.destination);
      source.start(playsUntil);
      playsUntil += buffer.duration;
    }
  }

  const closeDecoder = () => decoder?.state === 'configured' && decoder.close();

  function receive({seminarId: from, format, frames}) {
    if (from !== seminarId) {
      return;
    }
    const {description, ...sound} = format;
    if (String(description) !== described) {
      described = String(description);
      closeDecoder();
      onFormat(sound);
    }
    // A frame that cannot be decoded closes its decoder.
    if (decoder?.state !== 'configured') {
      decoder = new AudioDecoder({
        output: play,
        error: ({name}) => name === 'NotSupportedError' && onUnsupported(),
      });
      decoder.configure({
        ...sound,
        codec: 'mp4a.40.2',
        description: Uint8Array.from(description),
      });
    }
    for (const {time, data} of unpackFrames(new Uint8Array(frames))) {
      decoder.decode(
        new EncodedAudioChunk({type: 'key', timestamp: time * 1e6, data}),
      );
    }
  }

  // A failed request is made again at the next connection.
  const ask = name => socket.request(name, {seminarId}).catch(() => {});
  // A page that was opened by its address may play only after a click.
  const resume = () => context.resume();
  const stopListening = [
    socket.on('connect', () => ask('stream:listen')),
    socket.on('stream:floor', window.AudioDecoder ? receive : onUnsupported),
  ];
  document.addEventListener('click', resume, true);
  ask('stream:listen');

  return () => {
    document.removeEventListener('click', resume, true);
    stopListening.forEach(stop => stop());
    ask('stream:unlisten');
    closeDecoder();
    context.close();
  };
}
