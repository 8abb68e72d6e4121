// Encoders such as OBS: their keys, and the RTMP port.
import {SECOND} from '@exhibition/rules/time';
import {isId} from '../../core/access.js';
import {sameSecret} from '../../core/secrets.js';
import {problemOf, streamProblem} from './problems.js';

export function createEncoders(services, parts) {
  const {db, bus, config, jobs, log, secrets} = services;
  const {records} = parts;
  let isListening = false;
  let isClosed = false;
  let turn = Promise.resolve();
  let lastFailure;

  async function keyOf({id}) {
    const {keyVersion} = await records.get(id);
    return keyVersion
      ? secrets.sign('stream key', id, keyVersion).split('.').at(-1)
      : null;
  }

  const withKeys = () =>
    db
      .selectFrom('streams')
      .innerJoin('seminars', 'seminars.id', 'streams.seminarId')
      .select(['seminars.eventId', 'seminars.id'])
      .where('keyVersion', '>', 0);

  const find = row => row && services.seminars.find(row.eventId, row.id);

  async function isNeeded() {
    const started = await withKeys()
      .where('startedAt', 'is not', null)
      .where('stoppedAt', 'is', null)
      .execute();
    const seminars = await Promise.all(started.map(find));
    return seminars.some(seminar => seminar?.state === 'live');
  }

  async function adjustPort() {
    const isWanted = !isClosed && (await isNeeded());
    if (isWanted === isListening) {
      return;
    }
    const address = {host: config.mediaHost, port: config.rtmpPort};
    try {
      const action = isWanted ? 'listen' : 'stopListening';
      await parts.senders.thread.call(action, address);
      isListening = isWanted;
      lastFailure = undefined;
    } catch (error) {
      if (lastFailure !== error.message) {
        log.warn({err: error}, 'cannot open the RTMP port');
      }
      lastFailure = error.message;
    }
  }

  /** The port is open only while a seminar that has a key is live. */
  const review = () => (turn = turn.then(adjustPort, adjustPort));

  jobs.every('streams.port', 5 * SECOND, review, {onEveryNode: true});

  return {
    review,

    /** Where an encoder sends to. The address names the seminar, so its hosts hear of a wrong key. */
    async details(seminar) {
      const key = await keyOf(seminar);
      const host = ['0.0.0.0', '::'].includes(config.mediaPublicIp)
        ? new URL(config.publicUrl).hostname
        : config.mediaPublicIp.replace(/^.*:.*$/, '[$&]');
      const url = `rtmp://${host}:${config.rtmpPort}/${seminar.id}`;
      return key && {url, key, portBlocked: Boolean(lastFailure)};
    },

    /** Makes the first key, or replaces it. An encoder with the old one is cut off. */
    async renewKey(seminar) {
      await records.set(seminar, {keyVersion: 1}, change => ({
        keyVersion: change('streams.keyVersion', '+', 1),
        problem: null,
      }));
      bus.publish('streams:key', {});
      await review();
    },

    async admit(seminarId, key) {
      const seminar =
        isId(seminarId) &&
        (await find(
          await withKeys()
            .where('seminarId', '=', seminarId)
            .executeTakeFirst(),
        ));
      if (!seminar) {
        throw streamProblem('key');
      }
      const isAllowed = async () =>
        sameSecret(String(key).trim(), await keyOf(seminar));
      try {
        const sender = {seminar, track: 'main', source: 'rtmp', isAllowed};
        return await parts.senders.begin(sender);
      } catch (error) {
        await parts.senders.noteProblem(seminar, problemOf(error) ?? 'failed');
        throw error;
      }
    },

    /** The thread that held the port has died. The next review opens it again. */
    portLost: () => (isListening = false),

    close() {
      isClosed = true;
      return review();
    },
  };
}
