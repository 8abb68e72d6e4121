import {UPLOADS, claimedType, uploadRefusal} from '@exhibition/rules/files';
import {appendFile, pickPdf, pickPicture} from '../platform/pickers';
import {shrinkJpeg} from '../platform/shrink';
import {http} from './http';

// The server encodes it once more, so this pass must lose little.
const QUALITY = 0.92;

const UNREADABLE = {error: 'invalid_file', cause: 'corrupt'};

/** Opens the picker for a `kind`, `picture` or `pdf`. Gives nothing if it is closed. */
export const pickFile = kind =>
  (kind === 'pdf' ? pickPdf() : pickPicture()).catch(() =>
    Promise.reject(UNREADABLE),
  );

/** Only photos are shrunk here. A PNG goes as it is, so that a logo keeps its transparency. */
const isOversized = (file, side) =>
  claimedType(file) === 'jpg' && Math.max(file.width, file.height) > side;

/**
 * Checks, shrinks and sends a picked file, and gives `{url, type, name, sizeBytes, width, height}`.
 * `onProgress` hears `{stage, progress?}` for `shrinking`, `sending` and `finishing`.
 */
export async function uploadFile(
  picked,
  {eventId, purpose, signal, onProgress},
) {
  const refusal = uploadRefusal(purpose, picked);
  if (refusal) {
    throw refusal.toJSON();
  }

  const {side} = UPLOADS[purpose];
  let file = picked;
  if (isOversized(picked, side)) {
    onProgress({stage: 'shrinking'});
    // What the device cannot shrink, the server either takes or refuses with the true cause.
    file = await shrinkJpeg(picked, side, QUALITY).catch(() => picked);
  }

  const form = new FormData();
  form.append('eventId', eventId);
  form.append('purpose', purpose);
  appendFile(form, 'file', file);
  onProgress({stage: 'sending', progress: 0});
  const {data} = await http.post('/uploads', form, {
    signal,
    // Without it axios calls the form URL-encoded, which Android refuses to send.
    headers: {'Content-Type': 'multipart/form-data'},
    onUploadProgress: ({progress}) =>
      onProgress(
        progress === 1 ? {stage: 'finishing'} : {stage: 'sending', progress},
      ),
  });
  return data;
}
