// The app's own chat service on a pretend device, which keeps its storage over a restart.
import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {io} from 'socket.io-client';
import {startChat} from '../../app/src/services/chat/index.js';
import {apiClient} from '../../server/testing/client.js';
import {until} from '../../server/testing/until.js';
import {startLink} from './link.js';

const OFFLINE = {error: 'offline'};
const ANSWER_TIME = 1000;

export {until};

/** Whatever is still under way when the app dies never happens. */
function shelfOver(records, life) {
  const later =
    work =>
    async (...args) => {
      await setImmediate();
      return life.isOver ? new Promise(() => {}) : work(...args);
    };
  return {
    entries: later(() =>
      [...records].map(([id, text]) => [id, JSON.parse(text)]),
    ),
    write: later((id, value) => records.set(id, JSON.stringify(value))),
    remove: later(id => records.delete(id)),
  };
}

function httpOver(device) {
  const {call} = apiClient(device.link.origin, device.token);
  async function ask(method, path, body) {
    const reply = await call(method, path, body).catch(() => ({status: 503}));
    if (reply.status >= 400) {
      throw reply.status >= 500 ? OFFLINE : reply.body;
    }
    return {data: reply.body};
  }
  return {
    get: (path, {params}) =>
      device.failsToRead
        ? Promise.reject(OFFLINE)
        : ask('GET', `${path}?${new URLSearchParams(params)}`),
    post: (path, body) => ask('POST', path, body),
  };
}

function socketOver(client, device) {
  return {
    isConnected: () => client.connected,
    on(name, listener) {
      client.on(name, listener);
      return () => client.off(name, listener);
    },
    async request(name, payload) {
      const answer =
        client.connected && !device.failsToSend?.(payload)
          ? await client
              .timeout(ANSWER_TIME)
              .emitWithAck(name, payload)
              .catch(() => OFFLINE)
          : OFFLINE;
      if (answer.error) {
        throw answer.error === 'server_error' ? OFFLINE : answer;
      }
      return answer;
    },
  };
}

/**
 * `outbox` and `thread` are what the device shows, for a person with one conversation, which it
 * keeps open. `failsToSend(payload)` and `failsToRead` may be set to fail requests before they leave.
 */
export async function startDevice(t, server, show, person) {
  const link = await startLink(server);
  const storage = {outbox: new Map(), threads: new Map(), drafts: new Map()};
  const device = {link, token: person.token};

  device.start = () => {
    const life = {};
    const client = io(link.origin, {
      auth: {token: device.token, eventId: show.id},
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 20,
      reconnectionDelayMax: 200,
    });
    // As the app does: Socket.IO gives up on a server that has turned it away.
    const redial = () =>
      setTimeout(() => life.isOver || client.active || client.connect(), 100);
    client.on('connect_error', redial).on('disconnect', redial);
    Object.assign(device, {
      outbox: [],
      thread: {messages: []},
      isConnected: () => client.connected,
    });
    const chat = startChat({
      eventId: show.id,
      userId: person.id,
      socket: socketOver(client, device),
      http: httpOver(device),
      shelves: Object.fromEntries(
        Object.entries(storage).map(([name, records]) => [
          name,
          shelfOver(records, life),
        ]),
      ),
      tabs: {
        withLock: (_name, work) => work(),
        listen: () => () => {},
      },
      newId: randomUUID,
      now: () => new Date().toISOString(),
      show: {
        outbox: entries => (device.outbox = entries),
        thread(id, thread) {
          device.thread = thread;
          if (!life.isOpen) {
            life.isOpen = true;
            chat.threads.open(id);
          }
        },
        draft() {},
        presence() {},
        typing() {},
      },
    });
    device.chat = chat;
    device.stop = () => {
      life.isOver = true;
      chat.stop();
      client.disconnect();
    };
    return chat.restored;
  };

  device.restart = () => {
    device.stop();
    return device.start();
  };
  device.texts = () => device.thread.messages.map(({text}) => text);

  t.after(() => {
    device.stop();
    return link.close();
  });
  await device.start();
  return device;
}
