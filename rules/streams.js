// What a studio, the server and a player agree on about a seminar's stream.
import {MB} from './limits.js';
import {flag, id, language, line, shape} from './schema.js';

export const CAPTION_LIMIT = 200;
export const CAPTION_FILE_LIMIT = 2 * MB;

/** The longest wait for a keyframe, in seconds. A segment can begin only at one. */
export const KEYFRAME_LIMIT = 20;

export const publishInput = shape({
  seminarId: id().required(),
  language: language(),
});

export const liveCaptionInput = shape({
  language: language().required(),
  text: line(CAPTION_LIMIT).required(),
});

export const recordingInput = shape({withdrawn: flag().required()});

/**
 * What to play: each of `chosen` that `stream` still offers, else the viewer's language where
 * there is one. Captions are `off` otherwise.
 */
export function playbackChoice(stream, viewerLanguage, chosen = {}) {
  const firstOffered = (offered, ...wishes) =>
    wishes.find(wish => offered.includes(wish)) ?? offered[0];
  return {
    quality: firstOffered(stream.qualities, chosen.quality),
    audio: firstOffered(stream.audio, chosen.audio, viewerLanguage),
    captions: firstOffered(
      ['off', ...stream.captions],
      chosen.captions,
      viewerLanguage,
    ),
  };
}

/**
 * The playlist that offers one choice and nothing else. Apple's player cannot be held to a
 * quality, nor Android's to a language while it shows its controls.
 */
export const playlistUrl = (stream, {quality, audio}) =>
  stream.url.replace(/[^/]+$/, `${quality}_${audio}.m3u8`);
