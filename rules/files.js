// What may be uploaded. The device checks before sending; the server judges the content.
import {string} from 'yup';
import {Refusal} from './errors.js';
import {MB} from './limits.js';
import {checked, choice, id, shape} from './schema.js';

export const MEDIA_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

const PICTURES = ['jpg', 'png'];

/** `side` and `thumbSide` are the longest side, in pixels, of a stored picture and its thumbnail. */
export const UPLOADS = {
  logo: {bytes: 2 * MB, types: PICTURES, side: 512, thumbSide: 160},
  banner: {bytes: 5 * MB, types: PICTURES, side: 2048, thumbSide: 720},
  product: {bytes: 10 * MB, types: PICTURES, side: 1600, thumbSide: 400},
  photo: {bytes: 10 * MB, types: PICTURES, side: 800, thumbSide: 160},
  document: {bytes: 10 * MB, types: ['pdf']},
  attachment: {
    bytes: 10 * MB,
    types: [...PICTURES, 'pdf'],
    side: 2048,
    thumbSide: 480,
  },
};

/** A progressive or interlaced picture is decoded whole, so it may have fewer pixels. */
const PICTURE_LIMITS = {
  pixels: 64_000_000,
  progressivePixels: 25_000_000,
  side: 20_000,
};

/** Anyone has a photo and sends attachments; the rest belongs to a stand. */
export const mayUpload = (role, purpose) =>
  role === 'exhibitor' || purpose === 'photo' || purpose === 'attachment';

export const uploadInput = shape({
  eventId: id().required(),
  purpose: choice(Object.keys(UPLOADS)).required(),
});

/** The short name of a picked file's type, from what the picker calls it or else its name. */
export function claimedType({type, name}) {
  const isVague = !type || type === 'application/octet-stream';
  const claimed = (
    isVague ? /\.(\w+)$/.exec(name ?? '') : /\/([\w.-]+)/.exec(type)
  )?.[1];
  return claimed?.toLowerCase().replace(/^p?jpeg$/, 'jpg');
}

export function sizeRefusal(purpose, size) {
  const {bytes: max} = UPLOADS[purpose];
  if (size === 0) {
    return new Refusal('invalid_file', {cause: 'empty'});
  }
  return size > max ? new Refusal('file_too_large', {max}) : undefined;
}

export function typeRefusal(purpose, found) {
  const {types: allowed} = UPLOADS[purpose];
  return allowed.includes(found)
    ? undefined
    : new Refusal('unsupported_type', {found, allowed});
}

export function pixelRefusal({width, height, isProgressive}) {
  const {pixels, progressivePixels, side} = PICTURE_LIMITS;
  const max = isProgressive ? progressivePixels : pixels;
  if (width * height > max) {
    return new Refusal('invalid_file', {cause: 'too_many_pixels', max});
  }
  return Math.max(width, height) > side
    ? new Refusal('invalid_file', {cause: 'side_too_long', max: side})
    : undefined;
}

/** Why a picked `{name, type, size, width?, height?}` cannot be sent, as the server would say it. */
export const uploadRefusal = (purpose, picked) =>
  sizeRefusal(purpose, picked.size) ??
  typeRefusal(purpose, claimedType(picked)) ??
  pixelRefusal(picked);

const FILES = '/api/files/';

export const fileUrl = key => FILES + key;

/** The key in a file's `url`, or undefined for any other text. */
export const fileKey = url => /^\/api\/files\/([\da-f]{16})$/.exec(url)?.[1];

/** A field that holds the `url` of an upload. */
export const uploadedFile = () => checked(string(), 'unknown_file', fileKey);

/** Where to read a file or stream: with a `readToken` it needs no header, and `thumb` gives the thumbnail. */
export function filePath(url, {readToken, thumb} = {}) {
  const path = readToken
    ? url.replace(/^\/api\//, `/api/t/${readToken}/`)
    : url;
  return thumb ? `${path}?size=thumb` : path;
}
