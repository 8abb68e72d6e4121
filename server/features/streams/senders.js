// Those who are sending to this node: hosts, their encoders and interpreters.
import {randomUUID} from 'node:crypto';
import {SECOND} from '@exhibition/rules/time';
import {createBooths} from './booths.js';
import {createLeases} from './leases.js';
import {createPackagingThread} from './packagingThread.js';
import {problemOf, streamProblem} from './problems.js';

const LONGEST_SILENCE = 10 * SECOND;

/** `admitEncoder(seminarId, key)` gives the id of a new sender. `onCrash` hears of a dead thread. */
export function createSenders(services, parts, {admitEncoder, onCrash}) {
  const {clock, jobs, log} = services;
  const {timelines, records, store} = parts;
  const leases = createLeases(services);
  const senders = new Map();

  function causeOf(error, problem = problemOf(error)) {
    if (!problem) {
      log.error({err: error}, 'stream failed');
    }
    return problem ?? 'failed';
  }

  const thread = createPackagingThread(
    {
      admit: admitEncoder,
      segment: addSegment,
      floor: (id, ...sound) => booths.relayFloor(senders.get(id), ...sound),
      ended: end,
      failed: (id, problem, error) => end(id, causeOf(error, problem)),
    },
    error => {
      log.error({err: error}, 'packaging failed');
      onCrash();
      senders.forEach(({id}) => end(id, 'failed'));
    },
  );

  const booths = createBooths(services, (seminarId, ...voice) => {
    for (const {id, seminar, track, ending} of senders.values()) {
      if (seminar.id === seminarId && track === 'main' && !ending) {
        thread.call('voice', id, ...voice).catch(causeOf);
      }
    }
  });

  async function addSegment(id, row) {
    const {seminar} = senders.get(id);
    if (!(await timelines.append(seminar.id, row))) {
      throw streamProblem('busy');
    }
    if (row.take) {
      await leases.markOnAir(id);
      await records.set(seminar, {problem: null});
      records.changed(seminar);
    }
  }

  async function finish({id, seminar, track, source, onEnd}, problem) {
    onEnd?.(problem, id);
    if (track === 'main') {
      // What stopped the stream may stop its last segment too. The rest is kept.
      await thread.call('close', id, problem).catch(() => {});
    }
    senders.delete(id);
    await leases.release(id);
    if (source === 'rtmp' && problem) {
      await noteProblem(seminar, problem);
    }
    await records.recordingChanged(seminar);
  }

  /** Stores what has come and frees the track. `problem` is for the sender to hear. */
  function end(id, problem) {
    const sender = senders.get(id);
    if (sender) {
      sender.ending ??= finish(sender, problem).catch(causeOf);
    }
    return sender?.ending;
  }

  async function noteProblem({eventId, id}, problem) {
    const seminar = await services.seminars.find(eventId, id);
    const isNews = (await records.get(id)).problem !== problem;
    if (seminar?.state === 'live' && isNews) {
      await records.set(seminar, {problem});
    }
  }

  async function objectionTo(sender) {
    const {eventId, id} = sender.seminar;
    const seminar = await services.seminars.find(eventId, id);
    if (seminar?.state !== 'live') {
      return 'not_live';
    }
    sender.seminar = seminar;
    if (!(await sender.isAllowed(seminar))) {
      return sender.source === 'rtmp' ? 'key' : 'not_allowed';
    }
    return store.requireRoom().catch(causeOf);
  }

  /** Ends each sender who may no longer send. */
  async function review() {
    for (const sender of [...senders.values()]) {
      const isSilent =
        sender.source === 'browser' &&
        clock.now() - sender.heardAt > LONGEST_SILENCE;
      const problem = isSilent ? 'closed' : await objectionTo(sender);
      if (problem) {
        await end(sender.id, problem);
      }
    }
  }

  async function renew() {
    const ids = [...senders.keys()];
    const kept = ids.length > 0 ? await leases.renew(ids) : [];
    ids.filter(id => !kept.includes(id)).forEach(id => end(id, 'closed'));
  }

  const everywhere = {onEveryNode: true};
  jobs.every('streams.renew', SECOND, renew, everywhere);
  jobs.every('streams.review', SECOND, review, everywhere);
  jobs.every(
    'streams.lapse',
    3 * SECOND,
    async () => (await leases.dropLapsed()).forEach(records.changed),
    everywhere,
  );

  return {
    thread,
    review,
    end,
    noteProblem,

    /**
     * Gives a track to `{seminar, track, source, isAllowed(seminar), socketId?, onEnd?}`, and
     * the sender's id. Throws a problem if it cannot be had.
     */
    async begin(details) {
      const sender = {...details, id: randomUUID(), heardAt: clock.now()};
      const {id, seminar, track, source} = sender;
      const problem =
        (await objectionTo(sender)) ??
        ((await leases.take(sender)) ? undefined : 'busy');
      if (problem) {
        throw streamProblem(problem);
      }
      if (track === 'main') {
        const folder = await store.makeFolder(seminar);
        const {segments, ends} = await timelines.latest(seminar.id);
        const number = segments.length;
        await thread.call('open', id, {folder, number, ends, source});
      }
      senders.set(id, sender);
      records.changed(seminar);
      return id;
    },

    /** A browser's frames. Settles once they are safe, which tells it how far behind it is. */
    async receive(id, socketId, bytes) {
      const sender = senders.get(id);
      if (sender?.socketId !== socketId || sender.ending) {
        throw streamProblem('closed');
      }
      sender.heardAt = clock.now();
      try {
        await (sender.track === 'main'
          ? thread.call('push', id, bytes)
          : booths.relayVoice(sender, bytes));
      } catch (error) {
        const problem = causeOf(error);
        await end(id, problem);
        throw streamProblem(problem);
      }
    },

    /** Ends what one socket is sending: the sender `id`, or all of them. */
    endFrom: (socketId, id) =>
      Promise.all(
        [...senders.values()]
          .filter(sender => sender.socketId === socketId)
          .filter(sender => !id || sender.id === id)
          .map(sender => end(sender.id)),
      ),

    async close() {
      await Promise.all([...senders.keys()].map(id => end(id)));
      await thread.stop();
    },
  };
}
