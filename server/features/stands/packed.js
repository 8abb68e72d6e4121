// Replies that many people ask for are compressed once and then sent as they are.
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {fastHash} from '../../core/secrets.js';

const [gzip, gunzip] = [zlib.gzip, zlib.gunzip].map(promisify);

/** Taken from the content, so that every node and every restart agrees on it. */
export const revisionOf = json => fastHash(json).slice(0, 16);

export const pack = async json => ({
  tag: `"${revisionOf(json)}"`,
  gzipped: await gzip(json),
});

/** For a route declared with `fastify: {compress: false}`. */
export async function sendPacked({headers}, reply, {tag, gzipped}) {
  reply.headers({
    etag: `W/${tag}`,
    // A device may keep it, but must ask before each use, which checks its invitation too.
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  if (headers['if-none-match']?.includes(tag)) {
    return reply.code(304).send();
  }
  reply.type('application/json; charset=utf-8');
  return /\bgzip\b/.test(headers['accept-encoding'])
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(await gunzip(gzipped));
}
