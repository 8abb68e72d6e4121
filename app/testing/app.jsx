// Drives the whole app as a person would.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import App from '../App';
import {tabs} from '../src/navigation/areas';
import {screenMap} from '../src/navigation/links';
import {PASSWORD} from './server';

// Compiling the screens stalls the thread for longer than the app waits for its server.
beforeAll(() =>
  Promise.all(
    [...tabs, ...screenMap('signedIn', 'any').screens].map(({load}) => load()),
  ),
);

export const see = async text => (await screen.findAllByText(text))[0];

// By count: a failed expectation of an element would print its whole tree at every try.
export const seeNo = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Presses a control that is no button, such as a `radio` or a `checkbox`. */
export const choose = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, {name}));

/** Presses the topmost such button, and does not wait for what that starts. */
export async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Starts the app on what the device holds, perhaps from an `exhibition://` link. */
export function launchApp(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App />);
}

export const quitApp = () => screen.unmount();

/** Hands a link to the running app. */
export function openLink(url) {
  const {calls, results} = Linking.addEventListener.mock;
  const listeners = calls
    .filter((_call, index) => !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener({url})));
}

export async function signIn({email, password = PASSWORD}) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

/** Waits until an event is open. */
export const seeTabs = () => screen.findByRole('button', {name: 'Menu'});

/** Launches the app and signs in someone from `show.join`, who has one event. */
export async function enterAs(person) {
  launchApp();
  await signIn(person);
  await seeTabs();
}

export async function chooseFromMenu(name) {
  await press('Menu');
  await press(name);
}
