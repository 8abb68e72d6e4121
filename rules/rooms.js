// Video rooms: their names and limits, and which streams a person takes in.
import {checked, choice, flag, id, integer, shape, tidied} from './schema.js';
import {SECOND} from './time.js';

export const ROOM_LIMITS = {
  people: 50,
  breakouts: 25,
  breakoutSize: {min: 2, max: 8},
  timerMinutes: 240,
  tiles: {min: 2, max: 9},
};

/** Breakouts are numbered from 1. */
export const MAIN_ROOM = 0;

export const RING_TIME = 45 * SECOND;

/** What a person can send, each as one track on a connection of its own. */
export const KIND_OF_SOURCE = {mic: 'audio', camera: 'video', screen: 'video'};

/** What a room can belong to, and the field that names it. */
const OWNERS = {
  conversation: 'conversationId',
  meeting: 'meetingId',
  stand: 'exhibitorId',
};

/** The room of `{conversationId}`, `{meetingId}` or `{exhibitorId}`. Nothing unless just one is named. */
export function roomNameOf(owner) {
  const named = Object.entries(OWNERS).filter(([, field]) => owner[field]);
  return named.length === 1
    ? `${named[0][0]}-${owner[named[0][1]]}`
    : undefined;
}

/** The reverse of `roomNameOf`. Text that names no room gives an empty object. */
export function ownerOf(roomName) {
  const [, kind, ownerId] =
    /^(conversation|meeting|stand)-([\da-f-]{36})$/.exec(roomName) ?? [];
  return kind ? {[OWNERS[kind]]: ownerId} : {};
}

/** How many cameras each of `people` may show, so that together they stay near `budget`. */
export const tilesFor = (people, budget) =>
  Math.max(
    ROOM_LIMITS.tiles.min,
    Math.min(ROOM_LIMITS.tiles.max, Math.floor(budget / people)),
  );

/** Latest speaker first, then those who can be seen. The sort is stable, so ties keep their order. */
const byTurn = people =>
  [...people].sort(
    (a, b) =>
      (b.spokeAt ?? 0) - (a.spokeAt ?? 0) ||
      Boolean(b.streams.camera) - Boolean(a.streams.camera),
  );

/**
 * One page of a grid. The first holds whoever spoke last. Within a page people keep the order
 * of `others`, so that tiles do not swap places at every sentence.
 */
export function pageOf(others, size, wanted) {
  const pages = Math.max(1, Math.ceil(others.length / size));
  const page = Math.min(wanted, pages - 1);
  const chosen = byTurn(others).slice(page * size, (page + 1) * size);
  return {page, pages, shown: others.filter(one => chosen.includes(one))};
}

// Among this few, muted microphones stay connected, so that unmuting is heard at once.
const FEW = 3;
const VOICES_IN_A_CROWD = 3;

export const isMicSent = (muted, others) => !muted || others.length <= FEW;

/** Those of `others` whose microphones to take in. In a crowd, these are the latest speakers. */
export function voicesOf(others) {
  const open = others.filter(
    ({streams, muted}) => streams.mic && isMicSent(muted, others),
  );
  return others.length < ROOM_LIMITS.breakoutSize.max
    ? open
    : byTurn(open).slice(0, VOICES_IN_A_CROWD);
}

export const roomTokenInput = shape({
  eventId: id().required(),
  conversationId: id(),
  meetingId: id(),
  exhibitorId: id(),
});

const rawText = max =>
  checked(
    tidied(text => text),
    'invalid',
    text => text.length <= max,
  ).required();

const between = (min, max) => integer().min(min).max(max);

const inRoom = fields =>
  shape({
    roomName: checked(rawText(60), 'invalid', name =>
      Boolean(roomNameOf(ownerOf(name))),
    ),
    ...fields,
  });

// A browser's offer for one track is under 10,000 characters.
const offer = direction =>
  checked(
    rawText(30_000),
    'invalid',
    sdp =>
      sdp.match(/^m=/gm)?.length === 1 &&
      /^m=(audio|video) /m.test(sdp) &&
      sdp.includes(`\na=${direction}`),
  );

const {breakoutSize} = ROOM_LIMITS;

/** The payload of each socket event, by the name after `room:`. */
export const roomInputs = {
  enter: inRoom({token: rawText(200)}),
  leave: inRoom(),
  decline: inRoom(),
  speak: inRoom(),
  mute: inRoom({muted: flag().required()}),
  publish: inRoom({
    source: choice(Object.keys(KIND_OF_SOURCE)).required(),
    offer: offer('sendonly'),
  }),
  watch: inRoom({streamId: id().required(), offer: offer('recvonly')}),
  release: inRoom({linkId: id().required()}),
  split: inRoom({size: between(breakoutSize.min, breakoutSize.max).required()}),
  move: inRoom({
    userId: id().required(),
    breakout: between(MAIN_ROOM, ROOM_LIMITS.breakouts).required(),
  }),
  timer: inRoom({minutes: between(0, ROOM_LIMITS.timerMinutes).required()}),
  gather: inRoom(),
};
