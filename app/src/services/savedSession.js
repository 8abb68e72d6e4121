// What a launch needs in order to go on without the network.
import {createQueue} from '@exhibition/rules/queue';
import {clearTokens, readTokens, writeTokens} from '../platform/keychain';
import {canChooseServer, defaultServer} from '../platform/serverAddress';
import {declareSetting} from './stored';

const chosenServer = declareSetting({name: 'accounts.server', version: 1});
const savedAccount = declareSetting({name: 'accounts.account', version: 1});

/** Set until the server has heard of a sign-out, because only it can remove its cookie. */
export const unfinishedSignOut = declareSetting({
  name: 'accounts.unfinishedSignOut',
  version: 1,
});

export const saveServer = chosenServer.write;

/** Gives `{server, saved?}`, where `saved` is a session without its access token. */
export async function loadSession() {
  const account = await savedAccount.read();
  const chosen = canChooseServer ? await chosenServer.read() : undefined;
  const server = chosen ?? defaultServer();
  // The iOS keychain outlives the app, so its tokens count only beside this install's record.
  // Nor may they go to another server, as they would after an update changed the default.
  if (account?.server !== server) {
    await clearTokens();
    return {server};
  }
  return {server, saved: {...account, ...(await readTokens())}};
}

// In turn, so that a save under way cannot bring back a session that was just cleared.
const inTurn = createQueue();

export const saveSession = (server, session) =>
  inTurn(async () => {
    const {user, mustChangePassword, refreshToken, readToken} = session;
    await writeTokens({refreshToken, readToken});
    await savedAccount.write({server, user, mustChangePassword});
  });

export const clearSession = () =>
  inTurn(async () => {
    await savedAccount.remove();
    await clearTokens();
  });
