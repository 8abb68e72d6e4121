import {fileKey} from '@exhibition/rules/files';
import {SECOND} from '@exhibition/rules/time';
import {dataUrl} from '../platform/dataUrl';
import {fileSource} from './files';

const PATIENCE = 20 * SECOND;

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
      ? dataUrl(type, await reply.arrayBuffer())
      : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
