// MediaMTX, over WHIP and WHEP. Only the server speaks HTTP to it, and any node can close a session.
import {setTimeout as pause} from 'node:timers/promises';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {SECOND} from '@exhibition/rules/time';

const ANSWER_TIME = 5 * SECOND;
// A path is unknown until its sender's first packet, and watchers ask as soon as it is announced.
const PAUSES_FOR_SENDER = [100, 100, 200, 200, 400, 1000, 2000];

export function createMediamtx(address) {
  const {origin, username, password} = new URL(address);
  const login = decodeURIComponent(`${username}:${password}`);
  const authorization = `Basic ${Buffer.from(login).toString('base64')}`;

  async function call(method, path, body) {
    const reply = await fetch(`${origin}${path}`, {
      method,
      body,
      headers: {authorization, 'content-type': 'application/sdp'},
      signal: AbortSignal.timeout(ANSWER_TIME),
    });
    const {status, headers} = reply;
    const text = await reply.text();
    if (!reply.ok && status !== 400 && status !== 404) {
      throw new Error(`MediaMTX answered ${status}: ${text}`);
    }
    return {status, text, location: headers.get('location')};
  }

  function opened({status, text, location}) {
    if (status === 400) {
      throw invalidField('offer', 'invalid');
    }
    if (status === 404) {
      throw new Refusal('not_found');
    }
    return {answer: text, handle: location};
  }

  return {
    // About four cores' worth.
    capacity: 1400,
    tileBudget: 450,
    wake() {},
    stop() {},

    publish: async (streamId, offer) =>
      opened(await call('POST', `/calls/${streamId}/whip`, offer)),

    async watch(streamId, offer) {
      const ask = () => call('POST', `/calls/${streamId}/whep`, offer);
      let reply = await ask();
      for (const delay of PAUSES_FOR_SENDER) {
        if (reply.status === 404) {
          await pause(delay);
          reply = await ask();
        }
      }
      return opened(reply);
    },

    // A link that was stored before a change of engine has no path for a handle.
    close: async handle => handle.startsWith('/') && call('DELETE', handle),
  };
}
