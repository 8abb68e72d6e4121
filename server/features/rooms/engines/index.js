// A media engine forwards one track from its sender to its watchers, and decides nothing.
//
//   publish(streamId, offer), watch(streamId, offer)  give {answer, handle}
//   close(handle)   ends that connection; an unknown handle is no error
//   wake(), stop()  get ready for a call; release everything
//   capacity        connections at once
//   tileBudget      camera streams that one room should stay within
import {createMediamtx} from './mediamtx.js';
import {createWerift} from './werift.js';

/**
 * `onLost` is called when the engine has lost all its connections. Several nodes without
 * MediaMTX get no engine, since a child process of one cannot reach the people of another.
 */
export function createEngine({config, log}, onLost) {
  if (config.mediamtxUrl) {
    return createMediamtx(config.mediamtxUrl);
  }
  if (config.redisUrl) {
    log.warn('video calls are off: with REDIS_URL they need MEDIAMTX_URL');
    return undefined;
  }
  return createWerift({config, log}, onLost);
}
