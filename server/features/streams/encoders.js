// Encoders such as OBS: their keys, and the RTMP port.
import {Refusal} from '@exhibition/rules/errors';
import {isHost} from '@exhibition/rules/seminars';
import {SECOND} from '@exhibition/rules/time';
import {isId} from '../../core/access.js';
import {sameSecret} from '../../core/secrets.js';
import {problemOf, streamProblem} from './problems.js';

export function createEncoders(services, parts) {
  const {access, db, bus, config, jobs, log, secrets} = services;
  const {records} = parts;
  let isListening = false;
  let isClosed = false;
  let turn = Promise.resolve();
  let lastFailure;

  // Each host has their own, so that one who is removed takes no working key along.
  async function keyOf({id}, userId) {
    const {keyVersion} = await records.get(id);
    const signed = secrets.sign('stream key', id, keyVersion, userId);
    return keyVersion ? `${userId}_${signed.split('.').at(-1)}` : null;
  }

  async function isHostsKey(seminar, key) {
    const [userId] = key.split('_');
    if (!sameSecret(key, await keyOf(seminar, userId))) {
      return false;
    }
    try {
      return isHost(await access.enter({userId}, seminar.eventId), seminar);
    } catch (error) {
      if (error instanceof Refusal) {
        return false;
      }
      throw error;
    }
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
    async details(seminar, {userId}) {
      const key = await keyOf(seminar, userId);
      const host = ['0.0.0.0', '::'].includes(config.mediaPublicIp)
        ? new URL(config.publicUrl).hostname
        : config.mediaPublicIp.replace(/^.*:.*$/, '[$&]');
      const url = `rtmp://${host}:${config.rtmpPort}/${seminar.id}`;
      return key && {url, key, portBlocked: Boolean(lastFailure)};
    },

    /** Makes the first keys, or replaces every host's. An encoder with an old one is cut off. */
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
      const isAllowed = now => isHostsKey(now, String(key).trim());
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
