// A private note is stored on the device first, and sent whenever the server can be reached.
import {createSlice} from '@reduxjs/toolkit';
import {createQueue} from '@exhibition/rules/queue';
import {http} from '../services/http';
import {session} from '../services/session';
import {declareOwned} from '../services/stored';
import {cardsApi} from './cards';
import {selectEvent} from './core';
import {addSlice, onSocket} from './index';

/** By contact: `{note, base}`, where `base` is the server's text that it was written over. */
const unsentNotes = declareOwned({
  name: 'cards.notes',
  version: 1,
  unsent: true,
});

const slice = createSlice({
  name: 'unsentNotes',
  initialState: {},
  reducers: {found: (_state, {payload}) => payload},
});
addSlice(slice);

export const selectUnsentNotes = slice.selectSlice;

const inTurn = createQueue();

/** The unsent notes of whoever is signed in now. `show` does nothing once they have left. */
function openShelf(eventId, dispatch, getState) {
  const owner = session.owner();
  const shelf = unsentNotes({...session.account(), eventId});
  const isOpen = () =>
    owner === session.owner() && selectEvent(getState())?.id === eventId;
  async function show() {
    const notes = Object.fromEntries(await shelf.entries());
    if (isOpen()) {
      dispatch(slice.actions.found(notes));
    }
  }
  return {...shelf, isOpen, show};
}

const showSaved = (eventId, userId, note) =>
  cardsApi.util.updateQueryData('contacts', {eventId}, ({items}) => {
    const contact = items.find(({card}) => card.userId === userId);
    if (contact) {
      contact.note = note;
    }
  });

export const sendNotes = eventId => (dispatch, getState) => {
  const shelf = openShelf(eventId, dispatch, getState);

  async function send(userId, written) {
    try {
      const {data} = await http.put(
        `/events/${eventId}/contacts/${userId}/note`,
        written,
      );
      dispatch(showSaved(eventId, userId, data.note));
    } catch ({error}) {
      // Only a note on someone who is no longer a contact is given up.
      if (error !== 'not_found') {
        return;
      }
    }
    const latest = await shelf.read(userId);
    await (latest && latest.note !== written.note
      ? shelf.write(userId, {...latest, base: written.note})
      : shelf.remove(userId));
  }

  return inTurn(async () => {
    await shelf.show();
    for (const [userId, written] of await shelf.entries()) {
      if (shelf.isOpen()) {
        await send(userId, written);
      }
    }
    await shelf.show();
  });
};

/** Settles once the note is safe on the device, and rejects if there is no room for it. */
export const writeNote =
  ({eventId, userId, note, base}) =>
  async (dispatch, getState) => {
    const shelf = openShelf(eventId, dispatch, getState);
    const earlier = await shelf.read(userId);
    await shelf.write(userId, {note, base: earlier?.base ?? base});
    await shelf.show();
    dispatch(sendNotes(eventId));
  };

onSocket(
  'connect',
  (_nothing, {dispatch, eventId}) => eventId && dispatch(sendNotes(eventId)),
);
