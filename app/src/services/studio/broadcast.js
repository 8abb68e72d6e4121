// Sends one track of a seminar, and comes back by itself from a lost or slow connection.
import {packFrames} from '@exhibition/rules/streamFrames';
import {SECOND} from '@exhibition/rules/time';
import {socket} from '../socket';

const BATCH_TIME = 80;
const BATCH_BYTES = 128 * 1024;
const MOST_BEHIND = 5 * SECOND;
const RETRY_AFTER = SECOND;
const SMALLEST_SHARE = 0.25;

const PASSING = ['offline', 'slow', 'closed', 'rate_limited'];

const causeOf = failure =>
  failure.fields?.stream?.code ??
  (failure.error === 'forbidden' ? 'not_allowed' : failure.error) ??
  'encoder';

// A track has one sender, so each broadcast waits until the one before has let go.
let previous = Promise.resolve();

/** Batches frames. A hidden tab's timers are slowed, so the frames themselves keep the time. */
function createUplink(senderId, {onDelivered, onFailure}) {
  const unanswered = [];
  let batch = [];
  let size = 0;
  let sentAt = 0;

  function flush() {
    sentAt = performance.now();
    unanswered.push(sentAt);
    socket
      .request('stream:frames', {senderId, frames: packFrames(batch)})
      .then(() => onDelivered(unanswered.shift()), onFailure);
    batch = [];
    size = 0;
  }

  return frame => {
    const now = performance.now();
    if (now - unanswered[0] > MOST_BEHIND) {
      onFailure({error: 'slow'});
      return;
    }
    batch.push(frame);
    size += frame.data.length;
    if (now - sentAt > BATCH_TIME || size > BATCH_BYTES) {
      flush();
    }
  };
}

/**
 * Sends `inputs` (see `encode`) to a seminar, as its interpreter if `language` is given.
 * `onState` gets `{phase}`: `onAir`, `reconnecting`, or `failed` with a `problem`. One that
 * `resumes` an earlier broadcast waits for the track to be free. Gives the way to stop.
 */
export function startBroadcast(
  {seminarId, language, inputs, resumes},
  onState,
) {
  const stopping = new AbortController();
  let hasSent = resumes;
  let share = 1;
  const tell = state => stopping.signal.aborted || onState(state);

  async function sendUntilFailure({encode}) {
    const {senderId} = await socket.request('stream:open', {
      seminarId,
      language,
    });
    let isOver = false;
    let end;
    const ended = new Promise(resolve => (end = resolve));
    const stopListening = [
      socket.on('disconnect', () => end({error: 'offline'})),
      socket.on('stream:closed', closed => {
        if (closed.senderId === senderId) {
          end({error: closed.problem ?? 'closed'});
        }
      }),
    ];
    stopping.signal.onabort = () => end({error: 'closed'});
    let isAnnounced = false;
    const send = createUplink(senderId, {
      onFailure: end,
      onDelivered() {
        if (!isAnnounced && !isOver) {
          hasSent = isAnnounced = true;
          tell({phase: 'onAir', isReduced: share < 1});
        }
      },
    });

    let stopEncoding;
    try {
      if (!stopping.signal.aborted) {
        const onFrame = frame => isOver || send(frame);
        stopEncoding = await encode({...inputs, share}, onFrame, end);
        throw await ended;
      }
    } finally {
      isOver = true;
      stopListening.forEach(stop => stop());
      await stopEncoding?.();
      await socket.request('stream:close', {senderId}).catch(() => {});
    }
  }

  async function run() {
    const encoders = await import('./encoders');
    if (
      !(await encoders.prepareEncoders({withVideo: Boolean(inputs.picture)}))
    ) {
      tell({phase: 'failed', problem: 'browser'});
      return;
    }
    while (!stopping.signal.aborted) {
      const problem = await sendUntilFailure(encoders).catch(causeOf);
      if (stopping.signal.aborted) {
        return;
      }
      // After a drop the server may not yet know that the old connection is dead.
      if (!PASSING.includes(problem) && !(problem === 'busy' && hasSent)) {
        tell({phase: 'failed', problem});
        return;
      }
      share = problem === 'slow' ? Math.max(share / 2, SMALLEST_SHARE) : share;
      tell({phase: 'reconnecting', problem: problem === 'busy' && problem});
      await new Promise(resolve => setTimeout(resolve, RETRY_AFTER));
    }
  }

  previous = previous
    .then(run)
    .catch(() => tell({phase: 'failed', problem: 'encoder'}));
  return () => stopping.abort();
}
