import Clipboard from '@react-native-clipboard/clipboard';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {OUTBOX_SIZE} from '@exhibition/rules/limits';
import {
  chooseFromMenu,
  enterAs,
  launchApp,
  openLink,
  press,
  quitApp,
  see,
  seeTabs,
  signIn,
  type,
} from '../../../testing/app';
import {device} from '../../../testing/device';
import {PASSWORD, withServer} from '../../../testing/server';
import {session} from '../../services/session';
import {socket} from '../../services/socket';
import {store} from '../../store';
import {chat, selectOutbox} from '../../store/chat';

const world = withServer({CHAT_PER_MINUTE: '1000'});

async function showWithStand() {
  const show = await world.createShow();
  const staff = await show.openStand('Lumen', undefined, {name: 'Sam Okafor'});
  const list = `${show.path}/conversations`;
  const conversations = async () => (await staff.must('GET', list)).items;

  async function received() {
    const [conversation] = await conversations();
    const page =
      conversation &&
      (await staff.must('GET', `${list}/${conversation.id}/messages`));
    return page?.items ?? [];
  }

  async function reply(text) {
    const [{id: conversationId}] = await conversations();
    const line = await show.socket(staff);
    await line.request('message:send', {
      conversationId,
      clientId: text.slice(0, 20),
      text,
    });
    line.close();
  }

  return {
    show,
    staff,
    conversations,
    received,
    reply,
    expectTexts: texts =>
      waitFor(async () =>
        expect((await received()).map(({text}) => text)).toEqual(texts),
      ),
    openThread: () =>
      openLink(`exhibition://thread?exhibitorId=${staff.exhibitorId}`),
  };
}

/** A visitor in the stand's empty thread. */
async function startVisit() {
  const stand = await showWithStand();
  const visitor = await stand.show.join('visitor');
  await enterAs(visitor);
  stand.openThread();
  await see('Start the conversation');
  await waitFor(() => expect(socket.isConnected()).toBe(true));
  return {...stand, visitor};
}

async function send(text) {
  await type('Message', text);
  await press('Send');
  await see(text);
}

async function goOffline() {
  act(world.goOffline);
  await see(/^Offline/);
  await waitFor(() => expect(socket.isConnected()).toBe(false));
}

const expectComposer = text =>
  waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text),
  );

function setAppState(state) {
  AppState.currentState = state;
  const {calls, results} = AppState.addEventListener.mock;
  const listeners = calls.filter(
    ([name], index) =>
      name === 'change' && !results[index].value.remove.mock.calls.length,
  );
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('a new visitor signs in, finds a stand, asks a question and reads the reply', async () => {
  const {show, reply, expectTexts, conversations} = await showWithStand();
  device.zone = 'Asia/Tokyo';
  launchApp();
  await signIn(await show.invite('visitor'));
  await type('New password', PASSWORD);
  await press('Save password');
  await press(/^Lumen/);
  await type('Message this stand', 'Do you ship to Osaka?');
  await press('Send');
  await screen.findByRole('img', {name: 'Sent'});
  await expectTexts(['Do you ship to Osaka?']);

  await reply('Yes: https://example.com/osaka');
  await see('Sam Okafor');
  await see('The whole stand team can read this chat.');
  fireEvent.press(await screen.findByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/osaka');
  fireEvent(await see(/^Yes:/), 'longPress');
  await press('Copy text');
  await see('Copied');
  expect(Clipboard.setString).toHaveBeenCalledWith(
    'Yes: https://example.com/osaka',
  );
  await waitFor(async () =>
    expect(await conversations()).toMatchObject([
      {peerReadSeq: 2, peer: {locale: 'en', timezone: 'Asia/Tokyo'}},
    ]),
  );
});

test('a first message and a draft written offline survive a restart', async () => {
  const {expectTexts} = await startVisit();
  await goOffline();
  await send('Do you ship to Oman?');
  await see('Queued');
  await type('Message', 'And by sea');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain('chat.drafts'),
  );

  quitApp();
  launchApp('exhibition://chats');
  await press(/^Lumen, Queued, Do you ship to Oman\?/);
  await expectComposer('And by sea');

  act(world.goOnline);
  await screen.findByRole('img', {name: 'Sent'});
  await expectTexts(['Do you ship to Oman?']);
});

test('the 51st waiting message is refused with its text kept', async () => {
  const {staff, expectTexts} = await startVisit();
  await goOffline();
  const texts = Array.from(
    {length: OUTBOX_SIZE},
    (_, index) => `No. ${index + 1}`,
  );
  await act(() =>
    Promise.all(
      texts.map(text => chat().send({exhibitorId: staff.exhibitorId}, {text})),
    ),
  );
  await type('Message', 'One more');
  await press('Send');
  await see(/^50 messages are already waiting/);
  await expectComposer('One more');

  act(world.goOnline);
  // One wait for each, since every message waits for the disk on the server.
  for (let count = 1; count <= texts.length; count += 1) {
    await waitFor(() =>
      expect(selectOutbox(store.getState()).length).toBeLessThanOrEqual(
        texts.length - count,
      ),
    );
  }
  await expectTexts(texts);
  await press('Send');
  await expectTexts([...texts, 'One more']);
});

test('an outbox waits for its owner, and is never sent as anyone else', async () => {
  const {show, visitor, received, expectTexts, openThread} = await startVisit();
  const other = await show.join('visitor');
  await goOffline();
  await send('Mine alone');
  await press('Back');
  await chooseFromMenu('Settings');
  await press('Sign out');
  await see(/1 message/);
  await press('Cancel');

  // A password changed elsewhere ends this device's session.
  const password = 'another long passphrase';
  await visitor.must('POST', '/auth/password', {
    currentPassword: PASSWORD,
    password,
  });
  act(world.goOnline);
  await signIn(other);
  await waitFor(() => expect(socket.isConnected()).toBe(true));
  openThread();
  await send('From the next person');
  await expectTexts(['From the next person']);
  expect(screen.queryByText('Mine alone')).toBeNull();

  quitApp();
  device.keychain.clear();
  launchApp();
  await signIn({email: visitor.email, password});
  await seeTabs();
  await expectTexts(['Mine alone']);
  expect(await received()).toMatchObject([{senderId: session.state().user.id}]);
});

test('a reply stays unread while the app is in the background, and is cached', async () => {
  const {reply, expectTexts, conversations, openThread} = await startVisit();
  await send('Hello');
  await expectTexts(['Hello']);
  setAppState('background');
  await reply('Welcome');
  await see('Welcome');
  await press('Back');
  await screen.findByLabelText('Chats, 1 new');
  expect(world.link.requests.filter(line => line.endsWith('/read'))).toEqual(
    [],
  );

  openThread();
  setAppState('active');
  await waitFor(async () =>
    expect(await conversations()).toMatchObject([{peerReadSeq: 2}]),
  );

  await goOffline();
  quitApp();
  launchApp();
  await seeTabs();
  openThread();
  await see('Welcome');
});

test('once the event has ended a queued message is not sent, and can be deleted', async () => {
  const {show, expectTexts} = await startVisit();
  await goOffline();
  await send('Too late');
  await show.organiser.must('PATCH', show.path, {status: 'closed'});
  act(world.goOnline);
  await see('Not sent');
  await screen.findByPlaceholderText('Event not live');
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();

  await press('Delete');
  await see('Delete this message?');
  await press('Delete');
  await see('Start the conversation');
  await expectTexts([]);
});
