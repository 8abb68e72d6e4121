import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Share from 'react-native-share';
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
  signIn,
  type,
} from '../../../testing/app';
import {device} from '../../../testing/device';
import {withServer} from '../../../testing/server';
import {storage} from '../../platform/storage';

const world = withServer();
const SEARCH = 'Search stands and products';

const storedUnder = async name =>
  (await storage.getAllKeys()).filter(key => key.includes(name));

async function openHall() {
  const show = await world.createShow({languages: ['en', 'de']});
  const category = await show.organiser.must(
    'POST',
    `${show.path}/categories`,
    {name: 'Lighting', translations: {de: {name: 'Licht'}}},
  );
  const lumen = await show.openStand(
    'Lümen',
    {
      category: category.id,
      description: 'Lamps for workshops.',
      videoUrl: 'https://video.example.com/tour',
      translations: {de: {description: 'Leuchten für Werkstätten.'}},
    },
    {name: 'Ada Lind'},
  );
  const oak = await show.openStand('Oak Works');
  const lamp = await lumen.must('POST', `${lumen.stand}/products`, {
    name: 'Arc lamp',
    description: 'With a tungsten filament.',
    isNew: true,
    launchDate: '2027-05-01',
  });
  const standLink = `exhibition://events/${show.id}/stands/${lumen.exhibitorId}`;
  return {
    show,
    lumen,
    oak,
    lamp,
    standLink,
    productLink: `${standLink}/products/${lamp.id}`,
    visitor: await show.join('visitor'),
  };
}

test('search ignores accents, and the server adds what only a product says', async () => {
  const {visitor} = await openHall();
  await enterAs(visitor);
  await see('2 stands');
  await type(SEARCH, 'LUMEN');
  await see('1 stand');
  await seeNo('Oak Works');

  await type(SEARCH, 'tungsten');
  await press(/Arc lamp/);
  await see('With a tungsten filament.');
  await press('Back');
  await type(SEARCH, 'zeppelin');
  await see('Nothing matches');
  await press('Show all stands');
  await see('2 stands');
});

test('filters combine, follow presence and are removed by their chips', async () => {
  const {show, oak, visitor} = await openHall();
  await enterAs(visitor);
  await choose('radio', 'Lighting');
  await seeNo('Oak Works');
  await choose('checkbox', 'Staff online');
  await see('No stands match these filters');
  await press('Remove Lighting');

  const socket = await show.socket(oak);
  await see('1 online');
  await see('Oak Works');
  await seeNo('Lümen');
  socket.close();
  await see('No stands match these filters');
});

test('an open hall and an open stand follow what exhibitors publish', async () => {
  const {show, lumen, visitor} = await openHall();
  await enterAs(visitor);
  await press('Lümen');
  await see('About');
  const socket = await show.socket(lumen);
  await see('Ada Lind');
  socket.close();

  await lumen.must('POST', `${lumen.stand}/products`, {name: 'Desk lamp'});
  await see('Desk lamp');
  await lumen.must('POST', `${lumen.stand}/unpublish`, {});
  await see('This stand is not in the hall');
  await press('Go to the hall');
  await see('1 stand');
  await show.openStand('Newcomer');
  await see('2 stands');
});

test('a stand speaks the reader’s language', async () => {
  const {visitor} = await openHall();
  await visitor.must('PATCH', '/me', {locale: 'de'});
  launchApp();
  await signIn(visitor);
  await see('2 Stände');
  await press('Lümen');
  await see('Über uns');
  await see('Leuchten für Werkstätten.');
  await see('Licht');
});

test('a stand is shared by its web address, and its video opens outside the app', async () => {
  const {show, lumen, visitor} = await openHall();
  Linking.openURL.mockResolvedValue();
  await enterAs(visitor);
  await press('Lümen');
  await press(/Watch the video/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://video.example.com/tour',
  );
  await press('Share');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${world.link.origin}/events/${show.id}/stands/${lumen.exhibitorId}`,
    }),
  );
});

test('a link to a product survives sign-in, keeps its launch day and leads to a question', async () => {
  const {lumen, lamp, productLink, visitor} = await openHall();
  device.zone = 'Pacific/Honolulu';
  launchApp(productLink);
  await signIn(visitor);
  await see(/^Launch: (May 1,|1 May) 2027$/);
  await press('Ask the exhibitor');
  await screen.findByRole('button', {name: 'Remove the product'});

  await lumen.must('DELETE', `${lumen.stand}/products/${lamp.id}`);
  await press('Back');
  await see('This product is not on show');
});

test('a link to nothing is explained', async () => {
  const {show, visitor} = await openHall();
  await enterAs(visitor);
  openLink(`exhibition://events/${show.id}/stands/cut-off`);
  await see('This stand is not in the hall');
});

test('what is saved is listed, filters the hall and can be removed', async () => {
  const {show, lumen, visitor} = await openHall();
  const onServer = () => visitor.must('GET', `${show.path}/saved`);
  await enterAs(visitor);
  await press('Lümen');
  await press('Save stand');
  await press(/Arc lamp/);
  await press('Add to favourites');
  await waitFor(async () =>
    expect(await onServer()).toMatchObject({
      exhibitorIds: [lumen.exhibitorId],
      products: [{name: 'Arc lamp'}],
    }),
  );
  await press('Back');
  await press('Back');
  await choose('checkbox', 'Saved');
  await see('1 stand');
  await press('Remove Saved');

  await chooseFromMenu('Saved');
  await choose('radio', 'Products (1)');
  await press('Remove Arc lamp');
  await see('No favourite products');
  await waitFor(async () => expect((await onServer()).products).toEqual([]));
});

test('staff are offered the editor in place of the visitor’s actions', async () => {
  const {lumen, standLink} = await openHall();
  await lumen.must('POST', `${lumen.stand}/unpublish`, {});
  launchApp(standLink);
  await signIn(lumen);
  await see('Not published. Only your team can see this stand.');
  expect(screen.queryByText('Swap card')).toBeNull();
  await press('Edit stand');
  await see('Booth');
});

test('after a restart offline, the hall and an opened stand show, and a view waits for the server', async () => {
  const {visitor} = await openHall();
  await enterAs(visitor);
  await press('Lümen');
  await see('About');
  world.goOffline();
  await press('Save stand');
  await see(/The server cannot be reached/);
  await screen.findByRole('button', {name: 'Save stand'});
  await press(/Arc lamp/);
  await waitFor(async () =>
    expect(await storedUnder('stats.visits')).not.toEqual([]),
  );

  quitApp();
  launchApp();
  await press('Oak Works');
  await see('You are offline');
  await press('Back');
  await type(SEARCH, 'workshops');
  await see(/cannot be searched until/);
  await press(/Lümen/);
  await see('Watch the video');

  expect(world.link.count('POST /api/analytics')).toBe(0);
  world.goOnline();
  await waitFor(async () =>
    expect(await storedUnder('stats.visits')).toEqual([]),
  );
  expect(world.link.count('POST /api/analytics')).toBeGreaterThan(0);
});
