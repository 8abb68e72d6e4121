import {act, screen, waitFor} from '@testing-library/react-native';
import {DAY, HOUR, MINUTE, toIso} from '@exhibition/rules/time';
import {
  chooseFromMenu,
  enterAs,
  launchApp,
  openLink,
  press,
  quitApp,
  see,
  seeNo,
  seeTabs,
  signIn,
} from '../../../testing/app';
import {withServer} from '../../../testing/server';
import {clock} from '../../services/clock';
import {socket} from '../../services/socket';

const world = withServer();
let show;
let visitor;

beforeEach(async () => {
  show = await world.createShow({name: 'Spring Fair'});
  visitor = await show.join('visitor');
});

async function alsoInvitedTo(fields) {
  const other = await world.createShow(fields);
  await other.invite('visitor', {email: visitor.email});
  return other;
}

test('a revoked visitor returns to Event Picker and stays there', async () => {
  await alsoInvitedTo({name: 'Autumn Fair'});
  launchApp();
  await signIn(visitor);
  await press(/Spring Fair/);
  await seeTabs();

  await show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${visitor.invitationId}`,
  );
  await see(/Spring Fair: no active invitation/i);
  await screen.findByRole('button', {name: /Autumn Fair/});
  expect(screen.queryByRole('button', {name: /Spring Fair/})).toBeNull();
});

test('an event that is not open says when it opens, and cannot be entered', async () => {
  await enterAs(visitor);
  await alsoInvitedTo({
    name: 'Autumn Fair',
    status: 'draft',
    startsAt: toIso(Date.now() + DAY),
  });
  await chooseFromMenu('Switch event');
  await see(/event not open yet \(opens .*Berlin/i);
  expect(screen.queryByRole('button', {name: /Autumn Fair/})).toBeNull();
});

test('a link survives sign-in, leads back to the hall and can change the event', async () => {
  const other = await alsoInvitedTo({name: 'Autumn Fair'});
  launchApp(`exhibition://events/${other.id}/settings`);
  await signIn(visitor);
  await see('Preferences');
  await press('Back');
  await seeTabs();
  await see('Autumn Fair');

  openLink(`exhibition://events/${show.id}/seminars`);
  await see('Spring Fair');
  await screen.findByRole('tab', {name: /Seminars/, selected: true});
});

test("the banner follows the server's clock and the organiser's changes", async () => {
  await enterAs(visitor);
  await waitFor(() => expect(socket.isConnected()).toBe(true));
  expect(screen.queryByText(/Event not live/)).toBeNull();

  const startsAt = Date.now() + HOUR;
  await show.organiser.must('PATCH', show.path, {startsAt: toIso(startsAt)});
  await see(/Event not live.*start on/);

  // A reply that was still on its way sets the clock back, so it is set at every try.
  await waitFor(() => {
    if (clock.now() < startsAt - MINUTE) {
      act(() => clock.set(startsAt - 50));
    }
    expect(screen.queryAllByText(/Event not live/).length).toBe(0);
  });
});

test('a launch offline opens the hall and says so', async () => {
  await enterAs(visitor);
  quitApp();
  world.goOffline();
  launchApp();
  await see('Spring Fair');
  await see(/^Offline/);
  world.goOnline();
  await seeNo(/^Offline/);
});
