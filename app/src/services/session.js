// Who is signed in, on which server. Browser tabs share one cookie, so they share one session.
import {createQueue} from '@exhibition/rules/queue';
import {usesCookie} from '../platform/keychain';
import {defaultServer} from '../platform/serverAddress';
import {onOtherTab, tellOtherTabs, withTabLock} from '../platform/tabs';
import {createEmitter} from './emitter';
import {CANCELLED} from './failures';
import {authoriseWith, http} from './http';
import {
  clearSession,
  loadSession,
  saveServer,
  saveSession,
  unfinishedSignOut,
} from './savedSession';
import {wipeAccount} from './stored';

const STARTING = {status: 'starting'};

const events = createEmitter();
const inTurn = createQueue();
let state = STARTING;
let tokens = {};
let renewal;

/** Calls that replace the refresh token take turns, since a stale one ends the session. */
const exclusively = work => inTurn(() => withTabLock('session', work));

const post = async (url, body, options) =>
  (await http.post(url, body, {anonymous: true, ...options})).data;

const account = () =>
  state.user && {server: state.server, userId: state.user.id};

function publish(next) {
  state = next;
  http.defaults.baseURL = `${state.server}/api`;
  events.emit('change', state);
}

/** Leaves the account in this tab. Only a `chosen` sign-out takes the outbox and drafts. */
async function leave({chosen}) {
  const left = account();
  tokens = {};
  publish({
    status: 'signedOut',
    server: state.server,
    wasForced: Boolean(left) && !chosen,
  });
  if (left) {
    events.emit('end', {account: left, chosen});
    await wipeAccount(left, {ownedToo: chosen});
  }
}

function enter(granted, server = state.server) {
  const {accessToken, refreshToken, readToken, user} = granted;
  // Another tab has put someone else's session into the cookie.
  if (state.user && state.user.id !== user.id) {
    leave({chosen: false});
  }
  tokens = {accessToken, refreshToken};
  const status = granted.mustChangePassword ? 'mustChangePassword' : 'signedIn';
  publish({status, server, user, readToken});
}

async function accept(granted) {
  enter(granted);
  tellOtherTabs('session:granted', granted);
  await saveSession(state.server, granted);
}

async function end({chosen}) {
  const wiped = leave({chosen});
  tellOtherTabs('session:ended', {chosen});
  await Promise.all([wiped, clearSession()]);
}

async function refresh() {
  const owner = session.owner();
  let granted;
  try {
    granted = await post('/auth/refresh', {refreshToken: tokens.refreshToken});
  } catch (failure) {
    if (failure.error === 'invalid_token' && owner === session.owner()) {
      await end({chosen: false});
    }
    throw failure;
  }
  // The person may have signed out while the reply was on its way.
  if (owner !== session.owner()) {
    throw CANCELLED;
  }
  await accept(granted);
}

async function tellServerOfSignOut(server, refreshToken) {
  await post('/auth/logout', {refreshToken}, {baseURL: `${server}/api`});
  await unfinishedSignOut.remove();
}

async function restore() {
  const {server, saved} = await loadSession();
  if (saved) {
    enter(saved, server);
    return;
  }
  publish({...STARTING, server});
  if (usesCookie) {
    // Browsers clear site storage sooner than cookies. Any failure just means signing in.
    await exclusively(async () =>
      (await unfinishedSignOut.read())
        ? tellServerOfSignOut(server)
        : accept(await post('/auth/refresh', {})),
    ).catch(() => {});
  }
  if (state.status === 'starting') {
    publish({status: 'signedOut', server});
  }
}

export const session = {
  /** `{status, server, user?, readToken?, wasForced?}`. No token here can write anything. */
  state: () => state,
  onChange: listener => events.on('change', listener),

  /** `listener` gets `{account, chosen}` when a session ends, for what lives outside storage. */
  onEnd: listener => events.on('end', listener),

  /** `{server, userId}` while someone is signed in: the scope of their stored state. */
  account,
  owner: () => (state.user ? `${state.server} ${state.user.id}` : ''),

  /** Restores the saved session without waiting for the network. Gives the way to stop. */
  start() {
    const stops = [
      onOtherTab('session:granted', granted => enter(granted)),
      onOtherTab('session:ended', ending => state.user && leave(ending)),
    ];
    // A keychain that cannot be read, as after a restored backup, just means signing in.
    restore().catch(() =>
      publish({status: 'signedOut', server: defaultServer()}),
    );
    return () => {
      stops.forEach(stop => stop());
      tokens = {};
      publish(STARTING);
    };
  },

  /** Only while signed out. */
  async chooseServer(server) {
    await saveServer(server);
    publish({status: 'signedOut', server});
  },

  signIn: ({email, password}) =>
    exclusively(async () => {
      const body = {email, password, useCookie: usesCookie};
      await accept(await post('/auth/login', body));
      await unfinishedSignOut.remove();
    }),

  /** Ends every other session, and this one's socket, which must wait for the new tokens. */
  changePassword: input =>
    exclusively(async () => {
      const owner = session.owner();
      await refresh();
      if (owner !== session.owner()) {
        throw CANCELLED;
      }
      const headers = {Authorization: `Bearer ${tokens.accessToken}`};
      await accept(await post('/auth/password', input, {headers}));
    }),

  async updateProfile(changes) {
    const {data: user} = await http.patch('/me', changes);
    await exclusively(
      async () =>
        state.user?.id === user.id &&
        accept({...tokens, readToken: state.readToken, user}),
    );
  },

  /** Works offline too: the device forgets the session whether or not the server hears. */
  async signOut() {
    const {refreshToken} = tokens;
    const {server} = state;
    await Promise.all([
      unfinishedSignOut.write(true),
      end({chosen: true}),
      exclusively(() => tellServerOfSignOut(server, refreshToken)).catch(
        () => {},
      ),
    ]);
  },

  /** Asks the server whether the session still stands. */
  verify: () => session.renew(tokens.accessToken),

  async accessToken() {
    if (state.user && !tokens.accessToken) {
      await session.renew();
    }
    if (!tokens.accessToken) {
      throw CANCELLED;
    }
    return tokens.accessToken;
  },

  /** Replaces a refused token. Callers share one refresh, and a refused refresh signs out. */
  renew(refusedToken) {
    renewal ??= exclusively(async () => {
      if (state.user && tokens.accessToken === refusedToken) {
        await refresh();
      }
    }).finally(() => {
      renewal = undefined;
    });
    return renewal;
  },
};

authoriseWith(session);
