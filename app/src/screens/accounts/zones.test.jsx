import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  chooseFromMenu,
  enterAs,
  launchApp,
  press,
  quitApp,
  see,
  seeTabs,
  type,
} from '../../../testing/app';
import {device} from '../../../testing/device';
import {withServer} from '../../../testing/server';
import {viewerZone} from '../../services/zone';

const world = withServer();

const expectAccount = (person, fields) =>
  waitFor(async () =>
    expect(await person.must('GET', '/me')).toMatchObject(fields),
  );

async function flyTo(zone) {
  await act(async () => quitApp());
  device.zone = zone;
  launchApp();
  await seeTabs();
}

test('times follow a traveller, who is told, until a zone is chosen', async () => {
  const visitor = await (await world.createShow()).join('visitor');
  Object.assign(device, {language: 'en-US', uses24Hours: false});
  await enterAs(visitor);
  await expectAccount(visitor, {
    timezone: 'Europe/Berlin',
    formats: 'en-US-u-hc-h12',
  });
  expect(screen.queryByText(/changed its time zone/)).toBeNull();

  await flyTo('Asia/Tokyo');
  await see(/Times are shown for Tokyo, UTC\+9/);
  await expectAccount(visitor, {timezone: 'Asia/Tokyo', zoneChosen: false});
  await press('Close');
  expect(screen.queryByText(/changed its time zone/)).toBeNull();

  await chooseFromMenu('Settings');
  await press(/^Time zone/);
  await type('Search', 'india kol');
  fireEvent.press(await screen.findByRole('radio', {name: /^Kolkata/}));
  await see('Kolkata, UTC+5:30');

  await flyTo('Asia/Riyadh');
  await see(/Times are shown for Kolkata/);
  await expectAccount(visitor, {timezone: 'Asia/Kolkata', zoneChosen: true});
  await press('Use Riyadh, UTC+3');
  await expectAccount(visitor, {timezone: 'Asia/Riyadh', zoneChosen: false});
  await waitFor(() => expect(viewerZone.state().zone).toBe('Asia/Riyadh'));
});
