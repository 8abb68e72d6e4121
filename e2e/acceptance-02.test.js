import assert from 'node:assert/strict';
import {PASSWORD, createShow} from '../server/testing/show.js';
import {assertAccessible, journey, see, signIn} from './support/index.js';

const revoke = (show, {invitationId}) =>
  show.organiser.must('DELETE', `${show.path}/invitations/${invitationId}`);

journey(
  '2. opening an event whose invitation is revoked says so and returns to Event Picker',
  async ({server, openPage}) => {
    const spring = await createShow(server, {name: 'Spring Fair'});
    const autumn = await createShow(
      server,
      {name: 'Autumn Fair'},
      spring.organiser,
    );
    const visitor = await spring.join('visitor');
    const second = await autumn.invite('visitor', {email: visitor.email});
    const page = await openPage();
    const card = name => page.getByRole('button', {name});
    await signIn(page, visitor.email, PASSWORD);
    await page.waitForURL('/events');
    // The list must have been read for the last time, or the event would simply be gone.
    await page.reload({waitUntil: 'networkidle'});
    await card('Spring Fair').waitFor();

    await revoke(spring, visitor);
    await card('Spring Fair').click();
    await see(page, 'Spring Fair: No active invitation');
    await page.waitForURL('/events');
    await card('Autumn Fair').waitFor();
    assert.equal(await card('Spring Fair').count(), 0);
    await assertAccessible(page);

    // The other event goes on, until it too is revoked, this time while it is open.
    await card('Autumn Fair').click();
    await page.waitForURL(`${autumn.path}/hall`);
    await revoke(autumn, second);
    await see(page, 'Autumn Fair: No active invitation');
    await see(page, 'No events');

    await page.goto(`${autumn.path}/hall`);
    await see(page, 'No active invitation');
    await page.waitForURL('/events');
  },
);
