// The two codecs that every phone and browser plays: H.264 and AAC-LC.
import {streamProblem} from '../problems.js';

/** Media timestamps begin here, as players mistake a caption offset of zero for none. */
export const FIRST_TIMESTAMP = 10;

export const SAMPLES_PER_FRAME = 1024;

const AAC_LC = 2;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000,
];

// Baseline, Main and High. The others have 10 bits or more colour, which phones cannot decode.
const AVC_PROFILES = [66, 77, 100];

/** From a `config` frame that holds an AVCDecoderConfigurationRecord. */
export function videoFormat({data, width, height}) {
  if (data[0] !== 1 || !AVC_PROFILES.includes(data[1])) {
    throw streamProblem('codec');
  }
  const description = Buffer.from(data);
  const codec = `avc1.${description.toString('hex', 1, 4)}`;
  return {codec, codedWidth: width, codedHeight: height, description};
}

/** From a `config` frame that holds an AudioSpecificConfig. */
export function audioFormat({data}) {
  const bits = data[0] * 256 + data[1];
  const field = (shift, size) => Math.floor(bits / 2 ** shift) % 2 ** size;
  const sampleRate = SAMPLE_RATES[field(7, 4)];
  const numberOfChannels = field(3, 4);
  if (
    field(11, 5) !== AAC_LC ||
    !sampleRate ||
    ![1, 2].includes(numberOfChannels)
  ) {
    throw streamProblem('codec');
  }
  return {
    codec: 'mp4a.40.2',
    sampleRate,
    numberOfChannels,
    description: Buffer.from(data.subarray(0, 2)),
  };
}

export const sameFormat = (a, b) =>
  Buffer.compare(a.description, b.description) === 0;

/** For a sender without sound: 48 kHz stereo. */
export const DEFAULT_AUDIO = audioFormat({data: Buffer.from('1190', 'hex')});

const SILENCE = {
  1: Buffer.from('00c800802380', 'hex'),
  2: Buffer.from('210049900219002380', 'hex'),
};

export const silentFrame = format => SILENCE[format.numberOfChannels];
