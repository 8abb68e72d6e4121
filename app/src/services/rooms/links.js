// Keeps the open links equal to those wanted. A sent link's key is its source, and a received
// one's is its stream's id.
import {createQueue} from '@exhibition/rules/queue';
import {openLink} from './link';

export function createLinks(context) {
  const open = new Map();
  const sendingTurns = {
    mic: createQueue(),
    camera: createQueue(),
    screen: createQueue(),
  };

  return {
    get: key => open.get(key),

    /** Each of `wanted` is `{source, track}` or `{source, streamId}`. */
    keep(wanted) {
      const byKey = new Map(
        wanted.map(one => [one.streamId ?? one.source, one]),
      );
      for (const [key, link] of [...open]) {
        if (!byKey.has(key) || byKey.get(key).track !== link.track) {
          link.close();
          open.delete(key);
        }
      }
      for (const [key, one] of byKey) {
        if (!open.has(key)) {
          const inTurn = sendingTurns[key] ?? createQueue();
          open.set(key, openLink(one, {...context, inTurn}));
        }
      }
    },

    /** The tracks being received, by stream id. */
    received: () =>
      Object.fromEntries([...open].map(([key, link]) => [key, link.received])),

    /** `busy`, `unavailable`, or `blocked` if no media at all gets through. */
    trouble() {
      const links = [...open.values()];
      const isAnyUp = links.some(({isUp}) => isUp);
      return links.find(
        ({trouble}) => trouble && !(trouble === 'blocked' && isAnyUp),
      )?.trouble;
    },
  };
}
