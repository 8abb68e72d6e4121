/* global btoa */
import {fileKey} from '@exhibition/rules/files';
import {SECOND} from '@exhibition/rules/time';
import {fileSource} from './files';

const PATIENCE = 20 * SECOND;
const BYTES_AT_ONCE = 8192;

function toBase64(bytes) {
  const parts = [];
  for (let from = 0; from < bytes.length; from += BYTES_AT_ONCE) {
    const part = bytes.subarray(from, from + BYTES_AT_ONCE);
    parts.push(String.fromCharCode.apply(null, part));
  }
  return btoa(parts.join(''));
}

/**
 * A stored picture as a `data:` address, or null. The 3D page is given the bytes, since the
 * picture's own address holds a token.
 */
export async function pictureForPage(url, size) {
  const source =
    fileKey(url) && fileSource(url, size === 'thumb' ? size : undefined);
  if (!source) {
    return null;
  }
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), PATIENCE);
  try {
    const reply = await fetch(source.uri, {signal: request.signal});
    const type = reply.headers.get('content-type');
    return reply.ok && type?.startsWith('image/')
      ? `data:${type};base64,${toBase64(
          new Uint8Array(await reply.arrayBuffer()),
        )}`
      : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
