// When an event's buckets are counted afresh, and which edition of them a reader gets.
import {setTimeout as pause} from 'node:timers/promises';
import {Refusal} from '@exhibition/rules/errors';
import {found} from '../../core/replies.js';
import {buildOn, lockBuckets, startOver} from './buckets.js';
import {WHOLE_EVENT} from './tally.js';

// Milliseconds. A chat message needs several turns of the event loop, and the write lock.
const BETWEEN_STEPS = 10;

// Raw events. So many are counted afresh in well under a second.
const WORTH_WAITING_FOR = 5000;

const totalsOf = (trx, eventId, edition) =>
  trx
    .selectFrom('statBuckets')
    .where('statBuckets.eventId', '=', eventId)
    .where('edition', '=', edition)
    .where('span', '=', 'all');

/** A deleted stand takes its raw events along, so the event's figures are then out of date. */
const countsDeletedStand = (trx, eventId, edition) =>
  totalsOf(trx, eventId, edition)
    .leftJoin('exhibitors', 'exhibitors.id', 'statBuckets.exhibitorId')
    .select('exhibitorId')
    .where('exhibitorId', '!=', WHOLE_EVENT)
    .where('exhibitors.id', 'is', null)
    .limit(1)
    .executeTakeFirst();

/** `whole` is the last complete `{edition, zone}`, if there is one. */
async function stateOf(trx, eventId) {
  const progress = await trx
    .selectFrom('events')
    .leftJoin('statProgress', 'statProgress.eventId', 'events.id')
    .select(['edition', 'builtUpTo', 'earlierZone'])
    .select(['statProgress.timezone', 'events.timezone as wanted'])
    .where('events.id', '=', eventId)
    .executeTakeFirst();
  if (!progress?.timezone) {
    return {
      isReady: true,
      whole: progress && {edition: 0, zone: progress.wanted},
    };
  }
  const {edition, builtUpTo, earlierZone, timezone, wanted} = progress;
  const isStale =
    timezone !== wanted ||
    Boolean(await countsDeletedStand(trx, eventId, edition));
  return builtUpTo === null
    ? {isStale, isReady: !isStale, whole: {edition, zone: timezone}}
    : {
        isStale,
        whole: earlierZone && {edition: 1 - edition, zone: earlierZone},
      };
}

export function createRebuilding({db, jobs}) {
  const inTransaction = work => db.transaction().execute(work);
  const turns = new Map();
  let isClosing = false;

  async function build(eventId, mustStartOver) {
    await inTransaction(async trx => {
      const progress = await lockBuckets(trx, eventId);
      if (progress && (await mustStartOver(trx))) {
        await startOver(trx, progress);
      }
    });
    while (!isClosing && (await inTransaction(trx => buildOn(trx, eventId)))) {
      await pause(BETWEEN_STEPS);
    }
  }

  /** One build of an event at a time on a node, or each would fill the other's pauses. */
  function buildInTurn(eventId, mustStartOver) {
    const start = () => build(eventId, mustStartOver);
    const turn = Promise.resolve(turns.get(eventId))
      .then(start, start)
      .finally(() => turns.get(eventId) === turn && turns.delete(eventId));
    turns.set(eventId, turn);
    return turn;
  }

  /** Gives the state once it is ready, or the server is stopping. Nodes share the work. */
  async function catchUp(eventId) {
    const state = await stateOf(db, eventId);
    if (state.isReady || isClosing) {
      return state;
    }
    await buildInTurn(
      eventId,
      async trx => (await stateOf(trx, eventId)).isStale,
    );
    return catchUp(eventId);
  }

  const follow = eventId =>
    jobs.inBackground('stats.follow', () => catchUp(eventId));

  async function isLarge(eventId, {edition}) {
    const {rows} = await totalsOf(db, eventId, edition)
      .select(eb => eb.fn.sum('count').as('rows'))
      .where('exhibitorId', '=', WHOLE_EVENT)
      .executeTakeFirst();
    return rows > WORTH_WAITING_FOR;
  }

  /** The `{edition, zone}` that is up to date, however long that takes. */
  async function exact(eventId) {
    const {isReady, whole} = await catchUp(eventId);
    if (!isReady) {
      throw new Refusal('server_error');
    }
    return found(whole);
  }

  return {
    exact,
    follow,

    /** As `exact`, but a large event gives its earlier edition meanwhile, with `isRecounting`. */
    async atHand(eventId) {
      const {isReady, whole} = await stateOf(db, eventId);
      if (isReady) {
        return found(whole);
      }
      if (!whole || !(await isLarge(eventId, whole))) {
        return exact(eventId);
      }
      if (!turns.has(eventId)) {
        follow(eventId);
      }
      return {...whole, isRecounting: true};
    },

    /** Counts an event afresh from its raw events. */
    rebuild: eventId => buildInTurn(eventId, () => true),

    /** A stop does not wait for a rebuild, which the next reader takes up again. */
    close() {
      isClosing = true;
    },
  };
}
