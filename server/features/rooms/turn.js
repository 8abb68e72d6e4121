import {createHmac} from 'node:crypto';
import {HOUR, SECOND} from '@exhibition/rules/time';

// Longer than any call, since each new tile opens a connection with the same credentials.
const GOOD_FOR = 12 * HOUR;

/** The operator's TURN server with coturn's time-limited credentials, or no server at all. */
export function iceServersFor({config, clock}, {userId}) {
  if (!config.turnUrl) {
    return [];
  }
  const username = `${Math.floor((clock.now() + GOOD_FOR) / SECOND)}:${userId}`;
  const credential = createHmac('sha1', config.turnSecret)
    .update(username)
    .digest('base64');
  const urls = config.turnUrl.split(',').map(url => url.trim());
  return [{urls, username, credential}];
}
