// The phone's side of the 3D page, with the test in the page's place.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {isLowPowerModeEnabledAsync} from 'expo-battery';
import {AccessibilityInfo, AppState} from 'react-native';
import {postMessage} from 'react-native-webview';
import {encode} from '@exhibition/hall/protocol.js';
import {
  choose,
  enterAs,
  launchApp,
  press,
  quitApp,
  see,
  type,
} from '../../../../testing/app';
import {withServer} from '../../../../testing/server';
import {session} from '../../../services/session';

const world = withServer();
const HALL = 'The hall in 3D';
const BOOTH = 'The stand of Lumen in 3D';
const FAILED = 'The 3D hall could not be shown on this device.';
const PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const pageNamed = label =>
  screen.findByLabelText(label, {includeHiddenElements: true});

async function pageSays(label, message, fields) {
  const {onMessage} = (await pageNamed(label)).props;
  act(() => {
    onMessage({nativeEvent: {data: encode(message, fields)}});
  });
}

async function startPage(label) {
  await pageSays(label, 'ready');
  await pageSays(label, 'drawn');
}

const wasSent = (message, fields) =>
  waitFor(() =>
    expect(
      postMessage.mock.calls
        .map(([text]) => JSON.parse(text))
        .findLast(sent => sent.type === message),
    ).toMatchObject(fields),
  );

async function enterHall() {
  const show = await world.createShow();
  const lumen = await show.openStand('Lumen', {template: 3});
  await show.openStand('Oak Works');
  await enterAs(await show.join('visitor'));
  return {show, lumen, id: lumen.exhibitorId};
}

beforeEach(() => {
  postMessage.mockClear();
  AppState.currentState = 'active';
  isLowPowerModeEnabledAsync.mockResolvedValue(false);
});

test('a visitor searches the floor, opens a stand and is shown the way back to it', async () => {
  const {id, lumen} = await enterHall();
  await startPage(HALL);
  await wasSent('showHall', {stands: [{id, template: 3}, {}]});
  await lumen.must('PUT', `${lumen.stand}/draft`, {template: 5});
  await lumen.must('POST', `${lumen.stand}/publish`, {});
  await wasSent('showHall', {stands: [{id, template: 5}, {}]});

  await type('Search stands and products', 'lum');
  await wasSent('highlight', {ids: [id]});
  await wasSent('overview', {on: true});
  await press('Show all stands');
  await wasSent('highlight', {ids: null});

  await pageSays(HALL, 'tapStand', {id});
  await startPage(BOOTH);
  await wasSent('showBooth', {stand: {companyName: 'Lumen', template: 5}});
  await pageSays(BOOTH, 'loadError', {template: 5, ids: [id]});
  expect(screen.queryByLabelText(BOOTH)).toBeNull();
  await press('Show in hall');
  await wasSent('goTo', {id});
});

test('the page gets the bytes of stored pictures, no token, and no way out', async () => {
  const {show, lumen} = await enterHall();
  const form = new FormData();
  form.append('eventId', show.id);
  form.append('purpose', 'logo');
  form.append('file', new Blob([Buffer.from(PNG, 'base64')]), 'logo.png');
  const {url} = await lumen.must('POST', '/uploads', form);
  await lumen.must('PUT', `${lumen.stand}/draft`, {logoUrl: url});
  await lumen.must('POST', `${lumen.stand}/publish`, {});
  await startPage(HALL);

  await pageSays(HALL, 'wantPicture', {url, size: 'thumb'});
  await wasSent('picture', {url, src: expect.stringMatching(/^data:image\//)});
  for (const other of ['/api/files/0000000000000000', '/api/events']) {
    await pageSays(HALL, 'wantPicture', {url: other, size: 'full'});
    await wasSent('picture', {url: other, src: null});
  }
  expect(postMessage.mock.calls.join()).not.toContain(
    session.state().readToken,
  );

  const mayLoad = (await pageNamed(HALL)).props.onShouldStartLoadWithRequest;
  expect(mayLoad({url: 'about:blank'})).toBe(true);
  expect(mayLoad({url: 'https://example.com/'})).toBe(false);
});

test('a page that dies out of sight starts again in its place, and one in sight gives the list', async () => {
  const {id} = await enterHall();
  const place = {x: 4, z: 9, overview: false};
  await startPage(HALL);
  await pageSays(HALL, 'place', {place});
  await pageSays(HALL, 'tapStand', {id});
  await pageNamed(BOOTH);
  await pageSays(HALL, 'unavailable', {reason: 'contextLost'});
  await press('Back');
  await startPage(HALL);
  await wasSent('showHall', {place});

  fireEvent(await pageNamed(HALL), 'renderProcessGone');
  await see(FAILED);
  await see('2 stands');
  await press('Keep the list');
  expect(screen.queryByText(FAILED)).toBeNull();
});

test.each([
  ['a battery saver', () => isLowPowerModeEnabledAsync],
  ['a screen reader', () => AccessibilityInfo.isScreenReaderEnabled],
])('with %s the list comes first, until 3D is chosen', async (_name, check) => {
  check().mockResolvedValue(true);
  await enterHall();
  await see('2 stands');
  expect(screen.queryByLabelText(HALL)).toBeNull();

  await choose('radio', '3D');
  await pageNamed(HALL);
  quitApp();
  launchApp();
  await pageNamed(HALL);
  check().mockResolvedValue(false);
});
