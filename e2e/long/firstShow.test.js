import assert from 'node:assert/strict';
import {DAY, wallClock} from '@exhibition/rules/time';
import {PASSWORD} from '../../server/testing/show.js';
import {
  messages,
  openChat,
  pressButton,
  readReply,
  sendMessage,
} from '../steps/chat.js';
import {
  createEvent,
  goTo,
  importInvitees,
  issueCredentials,
  signInFirstTime,
} from '../steps/console.js';
import {editAndPublish, openEditor, pngFile} from '../steps/stands.js';
import {journey, see, signIn} from '../support/index.js';

const ZONE = 'Europe/Berlin';
const STAND = 'Müller & Söhne';
const ABOUT = 'Lamps made by hand since 1921.';
const QUESTION = 'Do you ship to São Paulo?';
const REPLY = 'Yes, within three weeks.';

// As a German Excel saves it: semicolons, and Windows-1252.
const INVITEES = Buffer.from(
  [
    'E-Mail;Name;Rolle;Firma',
    `Juergen@Example.com;Jürgen Groß;Aussteller;${STAND}`,
    'ines@example.com;Inês Conceição;;',
  ].join('\r\n'),
  'latin1',
);

const noonIn = days =>
  `${wallClock(Date.now() + days * DAY, ZONE).slice(0, 10)}T12:00`;

const openTab = (page, name) =>
  page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();

async function openStand(page) {
  await page.getByRole('button', {name: STAND, exact: true}).first().click();
  await page.waitForURL(/\/stands\//);
  await see(page, ABOUT);
}

journey(
  'a first show runs from an empty database, and outlives a restart',
  async ({server, openPage}) => {
    const organiser = await openPage({path: '/console', viewport: 'desk'});
    await signInFirstTime(
      organiser,
      'admin@example.com',
      await server.makeAdmin('admin@example.com'),
      PASSWORD,
    );
    await createEvent(organiser, {
      name: 'Licht 27',
      zone: ZONE,
      start: noonIn(-2),
      end: noonIn(2),
      status: 'Open',
    });
    await importInvitees(organiser, INVITEES);
    const credentials = await issueCredentials(organiser);
    assert.deepEqual(
      Object.values(credentials)
        .map(({name}) => name)
        .sort(),
      ['Inês Conceição', 'Jürgen Groß'],
    );

    async function arrive(email, viewport) {
      const page = await openPage({viewport});
      await signInFirstTime(page, email, credentials[email].password, PASSWORD);
      return page;
    }

    const exhibitor = await arrive('juergen@example.com', 'desk');
    await openEditor(exhibitor);
    await editAndPublish(exhibitor, {
      description: ABOUT,
      logo: await pngFile(),
    });

    const visitor = await arrive('ines@example.com', 'phone');
    await openStand(visitor);
    await pressButton(visitor, 'Chat');
    await sendMessage(visitor, QUESTION);

    await exhibitor.goto('/chats');
    await openChat(exhibitor, 'Inês Conceição');
    await readReply(exhibitor, QUESTION);
    await sendMessage(exhibitor, REPLY);
    await readReply(visitor, REPLY);

    await server.restart('SIGKILL');

    // A new device has nothing cached, so all that it shows comes from the server.
    const returning = await openPage();
    await signIn(returning, 'ines@example.com', PASSWORD);
    await openStand(returning);
    await returning.waitForFunction(() =>
      [...document.images].some(
        image => image.src.includes('/files/') && image.naturalWidth > 0,
      ),
    );
    await returning.goBack();
    await openTab(returning, 'Chats');
    await openChat(returning, STAND);
    await readReply(returning, QUESTION);
    await see(messages(returning), 'Jürgen Groß');
    await readReply(returning, REPLY);

    // Those who stayed carry on without signing in again.
    await sendMessage(visitor, 'Thank you!');
    await readReply(exhibitor, 'Thank you!');
    await goTo(organiser, 'Invitations');
    await see(organiser, 'Jürgen Groß');
  },
);
