// For tests of services and store files, which need no screens.
import {waitFor} from '@testing-library/react-native';
import {startLanguage} from '../src/services/language';
import {session} from '../src/services/session';
import {socket} from '../src/services/socket';
import {store} from '../src/store';
import {arrive} from '../src/store/events';
import {startStore} from '../src/store/start';
import {PASSWORD} from './server';

let stop;

export function stopServices() {
  stop?.();
  stop = undefined;
}

afterEach(stopServices);

/** What a launch does, on what the device holds. Call it again for a restart. */
export async function startServices(options) {
  stopServices();
  await startLanguage();
  stop = startStore(options);
  await waitFor(() => expect(session.state().status).not.toBe('starting'));
}

export async function signInAs({email, password = PASSWORD}) {
  await session.signIn({email, password});
  // The first sign-in tells the account its language and zone.
  await waitFor(() => expect(session.state().user.timezone).not.toBeNull());
}

export const socketConnected = () =>
  waitFor(() => expect(socket.isConnected()).toBe(true));

export async function openEvent(eventId) {
  await store.dispatch(arrive({eventId}));
  await socketConnected();
}
