// Visits and product views wait on the device until the server has taken them.
import uuid from 'react-native-uuid';
import {createQueue} from '@exhibition/rules/queue';
import {SECOND, toIso} from '@exhibition/rules/time';
import {BATCH_SIZE, isReportable} from '@exhibition/rules/visits';
import {onForegroundChange} from '../platform/foreground';
import {clock} from './clock';
import {connection} from './connection';
import {CANCELLED, OFFLINE} from './failures';
import {http} from './http';
import {session} from './session';
import {socket} from './socket';
import {declareOwned} from './stored';

const GATHERING = 2 * SECOND;
const RETRY = 30 * SECOND;

const openLog = declareOwned({name: 'stats.visits', version: 1});
const inTurn = createQueue();
let sendIn;

const mayPassLater = ({error, status}) =>
  [OFFLINE.error, CANCELLED.error].includes(error) ||
  [401, 429].includes(status);

/** Sends the rows of one event that fit in a batch. False if they must wait. */
async function sendBatch(log, rows) {
  const {eventId} = rows[0];
  const batch = rows
    .filter(row => row.eventId === eventId)
    .slice(0, BATCH_SIZE);
  const events = batch
    .map(row => row.event)
    .filter(({at}) => isReportable(at, clock.now()));
  try {
    await http({method: 'post', url: '/analytics', data: {eventId, events}});
  } catch (failure) {
    if (mayPassLater(failure)) {
      return false;
    }
  }
  await Promise.all(batch.map(row => log.remove(row.event.id)));
  return true;
}

async function sendAll() {
  const owner = session.owner();
  const account = session.account();
  if (!account) {
    return;
  }
  const log = openLog(account);
  const rows = (await log.entries()).map(([, row]) => row);
  if (rows.length > 0 && owner === session.owner()) {
    sendIn?.((await sendBatch(log, rows)) ? 0 : RETRY);
  }
}

export const visitLog = {
  /** `event` is `{type, exhibitorId, productId?}`, and happens now. */
  async record(eventId, event) {
    const id = uuid.v4();
    const row = {eventId, event: {...event, id, at: toIso(clock.now())}};
    // A full device loses a statistic, which is nothing to trouble its owner with.
    await openLog(session.account())
      .write(id, row)
      .catch(() => {});
    sendIn?.(GATHERING);
  },

  /** Sends what waits, now and at every later chance, until the function that it gives is called. */
  keepSending() {
    let timer;
    const send = () => inTurn(sendAll);
    sendIn = delay => {
      clearTimeout(timer);
      timer = setTimeout(send, delay);
    };
    const stops = [
      socket.on('connect', send),
      connection.onChange(online => online && send()),
      // Timers stop in the background, and the person may not come back.
      onForegroundChange(send),
    ];
    send();
    return () => {
      clearTimeout(timer);
      sendIn = undefined;
      stops.forEach(stop => stop());
    };
  },
};
