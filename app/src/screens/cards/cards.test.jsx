import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import {camera} from 'react-native-vision-camera';
import {
  choose,
  chooseFromMenu,
  enterAs,
  launchApp,
  openLink,
  press,
  quitApp,
  see,
  seeNo,
  seeTabs,
  type,
} from '../../../testing/app';
import {withServer} from '../../../testing/server';

const world = withServer();

beforeEach(() => {
  camera.isAllowed = true;
  Share.open.mockClear();
});

const codeOf = async (show, person) =>
  (await person.must('POST', `${show.path}/card/code`)).code;

const swap = async (show, scanner, owner) =>
  scanner.must('POST', `${show.path}/swaps`, {code: await codeOf(show, owner)});

const contactsOf = async (show, person) =>
  (await person.must('GET', `${show.path}/contacts`)).items;

const goTo = (show, path) => openLink(`exhibition:/${show.path}/${path}`);

async function twoVisitors() {
  const show = await world.createShow();
  const ana = await show.join('visitor', {name: 'Ana'});
  const ben = await show.join('visitor', {name: 'Jürgen Groß'});
  await ben.must('PUT', `${show.path}/card`, {phone: '+49 30 1234'});
  return {show, ana, ben};
}

async function sharedFile() {
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{urls, filenames}] = Share.open.mock.lastCall;
  const [, mediaType, content] = /^data:([^;]+);base64,(.*)$/.exec(urls[0]);
  return {
    name: filenames[0],
    type: mediaType,
    text: Buffer.from(content, 'base64').toString(),
  };
}

test('the camera explains codes that are no use, and swaps on a good one', async () => {
  const {show, ana, ben} = await twoVisitors();
  await enterAs(ana);
  goTo(show, 'networking?section=swap');
  await press('Scan a QR code');
  await screen.findByTestId('camera');
  const hold = text => act(() => [1, 2, 3].forEach(() => camera.show(text)));

  hold('https://example.com/menu');
  await see(/not a card from this app/);
  hold(await codeOf(show, ana));
  await see(/your own code/);
  hold(await codeOf(show, ben));
  await see('Private note');
  expect(
    screen.queryByTestId('camera', {includeHiddenElements: true}),
  ).toBeNull();
  expect((await contactsOf(show, ben))[0].card.name).toBe('Ana');

  Linking.openURL.mockResolvedValueOnce(true);
  await press('Call');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+49301234');
  await press('Save to address book');
  expect(await sharedFile()).toEqual({
    name: 'Jürgen Groß.vcf',
    type: 'text/vcard',
    text: expect.stringContaining('FN:Jürgen Groß'),
  });
});

test('with the camera denied, the code can be typed', async () => {
  const {show, ana, ben} = await twoVisitors();
  camera.isAllowed = false;
  await enterAs(ana);
  goTo(show, 'networking?section=swap');
  await press('Scan a QR code');
  await see(/The camera is not allowed/);
  await press('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await type('Or type their code', (await codeOf(show, ben)).toLowerCase());
  await press('Swap cards');
  await see('Private note');
});

test('the code on My card swaps, and its owner is told', async () => {
  const {show, ana, ben} = await twoVisitors();
  await enterAs(ana);
  goTo(show, 'networking');
  const code = (await see(/^[A-Z2-9]{5} [A-Z2-9]{5}$/)).props.children;
  await ben.must('POST', `${show.path}/swaps`, {code});
  await choose('radio', 'Contacts');
  await see('Jürgen Groß');
  await press(/Notifications|Inbox/);
  await see(/Jürgen Groß scanned your code/);
});

test('a note written offline survives a restart and is sent later', async () => {
  const {show, ana, ben} = await twoVisitors();
  await swap(show, ana, ben);
  await enterAs(ana);
  goTo(show, `contacts/${ben.id}`);
  await see('Private note');
  act(world.goOffline);
  await type('Private note', 'Met at the lamps');
  await press('Save note');
  await see(/Saved on this device/);

  quitApp();
  await ana.must('PUT', `${show.path}/contacts/${ben.id}/note`, {
    note: 'From the laptop',
  });
  launchApp();
  await seeTabs();
  goTo(show, 'networking?section=contacts');
  await see('Met at the lamps');
  act(world.goOnline);
  await see('From the laptop Met at the lamps');
  expect((await contactsOf(show, ana))[0].note).toBe(
    'From the laptop\n\nMet at the lamps',
  );
});

test('a request can be declined, and a contact removed', async () => {
  const {show, ana, ben} = await twoVisitors();
  await ana.must('PUT', `${show.path}/card`, {listed: true});
  await enterAs(ana);
  goTo(show, 'networking');
  await ben.must('POST', `${show.path}/swaps`, {toUserId: ana.id});
  await choose('radio', 'Scan/Swap (1)');
  await press('Decline: Jürgen Groß');
  await seeNo('Requests for you');
  expect(await contactsOf(show, ben)).toEqual([]);

  await swap(show, ana, ben);
  await choose('radio', 'Contacts');
  await press(/Jürgen Groß/);
  await press('Remove contact');
  await see('Remove Jürgen Groß?');
  await press('Remove contact');
  await see('No contacts yet');
});

test('a visitor takes their card back from a stand', async () => {
  const {show, ana} = await twoVisitors();
  const staff = await show.openStand('Lumen');
  await swap(show, ana, staff);
  await enterAs(ana);
  goTo(show, 'networking');
  await press('Take back: Lumen');
  await see('Take your card back from Lumen?');
  await press('Take back');
  await seeNo('Stands you swapped with');
  expect((await staff.must('GET', `${staff.stand}/leads`)).items).toEqual([]);
});

test("staff qualify a lead beside a colleague's change, and share the export", async () => {
  const {show, ben} = await twoVisitors();
  const staff = await show.openStand('Lumen');
  await swap(show, ben, staff);
  await enterAs(staff);
  await chooseFromMenu('Leads');
  await press(/Jürgen Groß/);
  await choose('radio', '5 of 5 stars');
  await staff.must('PATCH', `${staff.stand}/leads/${ben.id}`, {
    note: 'From a colleague',
  });
  await type('Tags', 'Retail');
  await press('Save lead');
  await see('Lead saved');

  await press('Back');
  await press('Export leads');
  await press(/^CSV/);
  const {name, text} = await sharedFile();
  expect(name).toBe('leads.csv');
  expect(text).toMatch(/Jürgen Groß.*,5,Retail,,From a colleague/);
  expect(text).toMatch(/,Swapped cards,"[\d-]+ [\d:]+ \(Berlin, UTC\+[12]\)"/);

  await press('Export leads');
  fireEvent.press(await screen.findByRole('switch', {name: /^Fixed format/}));
  await press(/^CSV/);
  await waitFor(async () =>
    expect((await sharedFile()).text).toMatch(/,swap,[\d-]+T[\d:.]+Z,/),
  );
});
