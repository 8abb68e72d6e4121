// Runs services/chat for whoever is in the open event, and mirrors what it shows.
import {createSlice} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {toIso} from '@exhibition/rules/time';
import {onStoredElsewhere} from '../platform/storedElsewhere';
import {withTabLock} from '../platform/tabs';
import {startChat} from '../services/chat';
import {NOBODY} from '../services/chat/company';
import {BLANK_DRAFT} from '../services/chat/drafts';
import {BLANK_THREAD} from '../services/chat/threads';
import {clock} from '../services/clock';
import {http} from '../services/http';
import {session} from '../services/session';
import {socket} from '../services/socket';
import {declareCached, declareOwned} from '../services/stored';
import {selectEvent} from './core';
import {addSlice, store} from './index';

const OUTBOX = 'chat.outbox';

const outbox = declareOwned({name: OUTBOX, version: 1, unsent: true});
const drafts = declareOwned({name: 'chat.drafts', version: 1});
const threads = declareCached({name: 'chat.threads', version: 1});

/** Whether this is the viewer's own conversation with a stand, and not one of their team's. */
export const isVisit = ({kind, side}) => kind === 'stand' && side === 'a';

export const isTeams = ({kind, side}) => kind === 'stand' && side === 'b';

/** Where drafts are filed. A visitor's may be older than the conversation. */
export const addressOf = conversation =>
  isVisit(conversation) ? conversation.exhibitorId : conversation.id;

const chatSlice = createSlice({
  name: 'chat',
  initialState: {
    outbox: [],
    threads: {},
    drafts: {},
    typing: {},
    presence: NOBODY,
  },
  reducers: {
    replaced(state, {payload: {part, value}}) {
      state[part] = value;
    },
    entryReplaced(state, {payload: {part, key, value}}) {
      state[part][key] = value;
    },
  },
  selectors: {
    selectOutbox: state => state.outbox,
    selectThread: (state, id) => state.threads[id] ?? BLANK_THREAD,
    selectDraft: (state, address) => state.drafts[address] ?? BLANK_DRAFT,
    selectTypist: (state, id) => state.typing[id],

    /** The id of the first conversation on this device for which `matches` holds. */
    selectConversationId: (state, matches) =>
      Object.values(state.threads).find(
        ({conversation}) => conversation && matches(conversation),
      )?.conversation.id,

    selectPeerOnline: ({presence}, conversation) =>
      Boolean(
        conversation &&
        !conversation.blockedByMe &&
        !conversation.blockedByPeer &&
        (isVisit(conversation)
          ? presence.stands[conversation.exhibitorId]
          : presence.people[conversation.peer.userId]),
      ),
  },
});
addSlice(chatSlice);

export const {
  selectOutbox,
  selectThread,
  selectDraft,
  selectTypist,
  selectConversationId,
  selectPeerOnline,
} = chatSlice.selectors;

const {replaced, entryReplaced} = chatSlice.actions;
const whole = part => value => store.dispatch(replaced({part, value}));
const keyed = part => (key, value) =>
  store.dispatch(entryReplaced({part, key, value}));

function start(eventId, topic) {
  const scope = {...session.account(), eventId};
  return startChat({
    eventId,
    userId: scope.userId,
    socket,
    http,
    shelves: {
      outbox: outbox(scope),
      drafts: drafts(scope),
      threads: threads(scope),
    },
    tabs: {
      withLock: (name, work) => withTabLock(`${topic} ${name}`, work),
      listen: listener => onStoredElsewhere(OUTBOX, listener),
    },
    newId: () => uuid.v4(),
    now: () => toIso(clock.now()),
    show: {
      outbox: whole('outbox'),
      presence: whole('presence'),
      thread: keyed('threads'),
      draft: keyed('drafts'),
      typing: keyed('typing'),
    },
  });
}

let topic;
let running;

/** The open event's chat service. A screen on its way out gets the stopped one, which does nothing. */
export const chat = () => running;

// In step with the store, so that one person's outbox stops before the next one's socket opens.
store.subscribe(() => {
  const eventId = selectEvent(store.getState())?.id;
  const next =
    eventId && session.owner() && `chat ${session.owner()} ${eventId}`;
  if (next !== topic) {
    topic = next;
    running?.stop();
    running = next ? start(eventId, next) : running;
  }
});
