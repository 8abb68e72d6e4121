import assert from 'node:assert/strict';
import {after} from 'node:test';
import iconv from 'iconv-lite';
import {startMailbox} from '../../server/testing/mailbox.js';
import {
  PASSWORD,
  createShow,
  signIn as signInByApi,
} from '../../server/testing/show.js';
import {
  answer,
  applyImport,
  choose,
  chooseFile,
  createEvent,
  downloadOf,
  goTo,
  importInvitees,
  issueCredentials,
  press,
  signInFirstTime,
} from '../steps/console.js';
import {
  assertAccessible,
  journey,
  screenshot,
  see,
  seeNo,
  signIn,
} from '../support/index.js';

const mailbox = await startMailbox();
after(mailbox.close);

async function inspect(page, name) {
  await screenshot(page, `console-${name}`);
  await assertAccessible(page);
}

/** Signs in from the address of one of the show's pages, and so arrives there. */
async function openShow(
  openPage,
  show,
  path,
  {person = show.organiser, ...options} = {},
) {
  const page = await openPage({
    viewport: 'desk',
    path: `/console${show.path}${path}`,
    ...options,
  });
  await signIn(page, person.email, PASSWORD);
  return page;
}

const rowOf = (page, text) => page.getByRole('row').filter({hasText: text});

async function manage(page, email, action) {
  await press(page, `Manage ${email}`);
  await answer(page, action);
}

const shownSecret = page =>
  page.locator('[aria-modal=true]').getByRole('status').innerText();

journey('a new admin sets up a show', async ({server, openPage}) => {
  const issued = await server.makeAdmin('admin@example.com');
  const page = await openPage({viewport: 'desk', path: '/console'});
  await signInFirstTime(page, 'admin@example.com', issued, PASSWORD);
  await see(page, 'No events yet');
  await inspect(page, 'empty');

  const id = await createEvent(page, {
    name: 'Light and Living',
    zone: 'America/New_York',
    start: '2031-05-18T09:00',
    end: '2031-05-20T17:00',
    status: 'Open',
  });
  await see(page, 'Steps to your show');
  await inspect(page, 'overview');
  const admin = await signInByApi(server, 'admin@example.com');
  assert.equal(
    (await admin.must('GET', `/events/${id}`)).startsAt,
    '2031-05-18T13:00:00.000Z',
  );

  await press(page, 'Import a list');
  const list = [
    'Gästeliste 2031',
    'E-Mail;Name;Rolle;Arbeitgeber',
    'juergen@example.com;Jürgen Müller;Aussteller;Groß Leuchten',
    'zoe@example.com;Zoë Lefèvre;Besucherin;Atelier Lumière',
    'ZOE@example.com;Zoë Lefèvre;;',
    'no address;Ana Lee;;',
  ].join('\r\n');
  await chooseFile(page, iconv.encode(list, 'windows-1252'));
  await see(rowOf(page, 'Jürgen Müller'), 'needs a company');
  await choose(page, 'Arbeitgeber', 'Company');
  await see(page, 'To invite: 2.');
  await see(rowOf(page, 'Duplicate'), 'Same address as line 4');
  await inspect(page, 'preview');
  await press(page, 'Show them');
  await see(page, '1–1 of 1');
  assert.match(await rowOf(page, 'Ana Lee').innerText(), /^6\s/);
  await applyImport(page);

  const first = await issueCredentials(page);
  assert.deepEqual(Object.keys(first), [
    'juergen@example.com',
    'zoe@example.com',
  ]);
  await see(page, 'Nobody is waiting');
  await inspect(page, 'credentials');
  const second = await issueCredentials(page, {reissue: true});
  const email = 'zoe@example.com';
  await assert.rejects(
    signInByApi(server, email, first[email].password),
    /invalid_credentials/,
  );
  const zoe = await signInByApi(server, email, second[email].password);
  assert.equal(zoe.session.user.name, 'Zoë Lefèvre');

  await page.goBack();
  await see(page, 'Choose your list of invitees');
  await page.reload();
  await see(page, 'Choose your list of invitees');
  assert.equal(new URL(page.url()).pathname, `/console/events/${id}/import`);
  await press(page, 'Sign out');
  await page.waitForURL('**/console/sign-in');
});

journey(
  'times are typed in the event’s zone, and no edit is lost',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const page = await openShow(openPage, show, '/settings', {
      zone: 'Asia/Tokyo',
    });
    const field = name => page.getByLabel(name, {exact: true});

    const opening = field('Opens to visitors (optional)');
    await opening.pressSequentially('10');
    await press(page, 'Save changes');
    await see(page, 'Enter both the date and the time');
    await opening.fill('2027-10-29T09:00');
    await field('Start').fill('2027-03-28T02:30');
    await see(page, 'This time does not exist');
    await field('Start').fill('2027-10-30T09:00');
    await field('End').fill('2027-10-31T02:30');
    await press(page, 'Save changes');
    await page.getByRole('radio', {name: 'The second (UTC+1)'}).click();
    await inspect(page, 'settings');

    await goTo(page, 'Overview');
    await show.organiser.must('PATCH', show.path, {
      name: 'Renamed by a colleague',
    });
    await goTo(page, 'Event settings');
    await press(page, 'Save changes');
    await see(page, 'someone else changed this');
    assert.equal(
      await field('Event name').inputValue(),
      'Renamed by a colleague',
    );
    await press(page, 'Save changes');
    await see(page, 'The event was saved');

    const {name, startsAt, endsAt} = await show.organiser.must(
      'GET',
      show.path,
    );
    assert.deepEqual(
      [name, startsAt, endsAt],
      [
        'Renamed by a colleague',
        '2027-10-30T07:00:00.000Z',
        '2027-10-31T01:30:00.000Z',
      ],
    );
  },
);

journey(
  'awkward files are explained or put right',
  async ({server, openPage}) => {
    const page = await openShow(openPage, await createShow(server), '/import');
    await chooseFile(page, '%PDF-1.7');
    await see(page, 'neither a CSV file nor an Excel workbook');

    await chooseFile(
      page,
      iconv.encode('email,name\nl@example.com,ليلى', 'windows-1256'),
    );
    await choose(page, 'Encoding', 'windows-1256', '1256');
    await see(rowOf(page, 'l@example.com'), 'ليلى');

    await chooseFile(
      page,
      await downloadOf(page, () => press(page, 'Sample file')),
    );
    await see(page, 'To invite: 3.');
    await see(rowOf(page, 'Jürgen Groß'), 'Exhibitor');
  },
);

journey(
  'invitations are found, corrected, revoked and reinstated',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const page = await openShow(openPage, show, '');
    const people = Array.from(
      {length: 60},
      (_, n) => `guest${n}@example.com,Guest ${n}`,
    );
    await importInvitees(page, ['email,name', ...people].join('\n'));
    await goTo(page, 'Invitations');
    await see(page, '1–50 of 61');
    await inspect(page, 'invitations');
    await press(page, 'Next');
    await see(page, '51–61 of 61');

    await press(page, 'Invite a person');
    await page.getByLabel('Email address').fill('rene@exmaple.com');
    await page.getByLabel('Name', {exact: true}).fill('René Dubois');
    await choose(page, 'Language', 'Deutsch');
    await inspect(page, 'invite');
    await page.goBack();
    await see(page, 'Discard your changes?');
    await answer(page, 'Keep editing');
    await page.waitForURL('**/invitations');
    await answer(page, 'Invite');
    await see(page, 'Issue their credentials');
    await page.getByLabel(/^Search by name/).fill('rene');
    await see(page, '1–1 of 1');

    const email = 'rene@example.com';
    await manage(page, 'rene@exmaple.com', 'Correct details');
    await page.getByLabel('Email address').fill(email);
    const [{id}] = (
      await show.organiser.must('GET', `${show.path}/invitations?q=rene`)
    ).items;
    await show.organiser.must('PATCH', `${show.path}/invitations/${id}`, {
      company: 'Dubois SA',
    });
    await answer(page, 'Save changes');
    await see(page, 'someone else changed this');
    await answer(page, 'Save changes');
    await see(rowOf(page, email), 'Dubois SA');

    await manage(page, email, 'Issue and show credentials');
    await see(page, 'One-time password');
    const password = await shownSecret(page);
    await inspect(page, 'password');
    await answer(page, 'Done');

    await manage(page, email, 'Revoke invitation');
    await answer(page, 'Revoke');
    await see(rowOf(page, email), 'Revoked');
    await assert.rejects(
      signInByApi(server, email, password),
      /no_active_invitation/,
    );
    await choose(page, 'Status', 'Has entered');
    await press(page, 'Show everyone');
    await choose(page, 'Status', 'Revoked');
    await manage(page, email, 'Reinstate invitation');
    await see(page, 'Nobody matches');
    await signInByApi(server, email, password);
  },
);

journey(
  'credentials go out by mail',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const page = await openShow(openPage, show, '');
    await importInvitees(page, 'ana@example.com');
    await press(page, 'Issue credentials');
    await press(page, 'Send by mail');
    await answer(page, 'Send');
    await see(page, 'Mails on their way: 1.');
    assert.match((await mailbox.next('ana@example.com')).subject, /Trade show/);
    await goTo(page, 'Invitations');
    await see(rowOf(page, 'ana@example.com'), 'Mailed');
  },
  {SMTP_URL: mailbox.url},
);

journey(
  'a visitor is sent to the app, and an admin reissues their password',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const person = await show.join('visitor');
    const theirs = await openShow(openPage, show, '/invitations', {person});
    await see(theirs, 'You do not organise this event');
    await press(theirs, 'Show my events');
    await see(theirs, 'You do not organise any event');
    await seeNo(theirs, 'Reissue a password');

    const page = await openShow(openPage, show, '');
    await goTo(page, 'Reissue a password');
    await page.getByLabel('Email address').fill(person.email);
    await press(page, 'Reissue password');
    await answer(page, 'Replace');
    await see(page, 'One-time password');
    const {session} = await signInByApi(
      server,
      person.email,
      await shownSecret(page),
    );
    assert.equal(session.mustChangePassword, true);
  },
);

journey(
  'the sample show is removed after a question',
  async ({server, openPage}) => {
    const show = await createShow(server);
    const page = await openShow(openPage, show, '');
    await goTo(page, 'Events');
    await see(page, 'Sample show');
    await inspect(page, 'events');
    await press(page, 'Remove the sample show');
    await answer(page, 'Remove');
    await see(page, 'The sample show was removed');
    assert.equal(
      (await show.organiser.refusal('GET', '/sample-show')).error,
      'not_found',
    );
  },
  {SAMPLE_SHOW: 'on'},
);

journey(
  'the console works on a phone, and in Arabic',
  async ({server, openPage}) => {
    const show = await createShow(server);
    await show.invite('exhibitor', {
      name: 'ليلى حداد',
      company: 'Qandara Lamps',
    });
    const page = await openShow(openPage, show, '', {viewport: 'phone'});
    await see(page, 'Steps to your show');
    await inspect(page, 'phone');
    await press(page, 'Menu');
    await press(page, 'Language: English');
    await page.getByRole('radio', {name: 'العربية'}).click();
    await goTo(page, 'الدعوات');
    await see(page, 'ليلى حداد');
    assert.equal(await page.locator('html').getAttribute('dir'), 'rtl');
    await inspect(page, 'phone-arabic');
    await page.setViewportSize({width: 1280, height: 800});
    await see(rowOf(page, 'ليلى حداد'), 'عارض');
    await inspect(page, 'arabic');
  },
);
