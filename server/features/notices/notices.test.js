import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE, SECOND} from '@exhibition/rules/time';
import {standChat} from '../../testing/chat.js';
import {startMailbox} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {signIn} from '../../testing/show.js';

const mailbox = await startMailbox();
const server = await startTestServer({SMTP_URL: mailbox.url});
after(() => server.close().then(mailbox.close));

async function wait(time) {
  server.advance(time);
  await server.runJobs();
}

async function waitForMail() {
  await wait(2 * SECOND);
  await wait(15 * MINUTE);
  await wait(SECOND);
}

const mailsTo = ({email}) =>
  mailbox.mails.filter(({recipients}) => recipients.includes(email));

test('an unread message gives the team one notice each, until it is read', async t => {
  const {show, visitor, staff, colleague, path, id} = await standChat(
    t,
    server,
  );
  const inbox = person => person.must('GET', `${show.path}/notices`);
  await visitor.say('One');
  await wait(2 * SECOND);
  await visitor.say('Two');
  await wait(2 * SECOND);
  const {items, unread} = await inbox(colleague);
  assert.deepEqual(
    items.map(({kind, subjectId, data}) => [kind, subjectId, data]),
    [['chat', id, {name: 'Zoë Visitor', text: 'Two'}]],
  );
  assert.deepEqual([unread, (await inbox(visitor)).unread], [1, 0]);

  await staff.must('PUT', `${path}/read`, {seq: 2});
  await colleague.socket.next('notice:read');
  assert.equal((await inbox(colleague)).unread, 0);

  await staff.say('Mine now');
  await visitor.say('Three');
  await visitor.must('PUT', `${path}/read`, {seq: 4});
  await wait(2 * SECOND);
  const counts = await Promise.all(
    [staff, colleague, visitor].map(
      async person => (await inbox(person)).unread,
    ),
  );
  assert.deepEqual(counts, [1, 0, 0]);
  await colleague.must('POST', `${show.path}/notices/read`, {
    ids: [(await inbox(staff)).items[0].id],
  });
  assert.equal((await inbox(staff)).unread, 1);
  await staff.must('POST', `${show.path}/notices/read`, {});
  assert.equal((await inbox(staff)).unread, 0);
});

test('what stays unread is mailed once, in the reader’s language and zone', async t => {
  const {visitor, staff, path} = await standChat(t, server);
  await visitor.must('PATCH', '/me', {locale: 'de', timezone: 'Asia/Tokyo'});
  await staff.say('<b>Preis</b> $t(notices.open) {{when}}');
  await waitForMail();
  const [{text, html}] = mailsTo(visitor);
  assert.match(
    text,
    /\(Tokio, UTC\+9\): Sam Staff schrieb: <b>Preis<\/b> \$t\(notices\.open\) \{\{when\}\}/,
  );
  assert.doesNotMatch(html, /<b>/);

  await staff.say('Hallo?');
  await waitForMail();
  assert.equal(mailsTo(visitor).length, 1);

  await (
    await signIn(server, visitor.email)
  ).must('PUT', `${path}/read`, {seq: 2});
  await staff.say('Noch etwas');
  await waitForMail();
  assert.equal(mailsTo(visitor).length, 2);
});

test('nobody who opted out, muted the kind or was revoked is mailed', async t => {
  const {show, visitor, staff, colleague} = await standChat(t, server);
  const [leaver, willing] = [
    await show.join('exhibitor', {company: 'Acme'}),
    await show.join('exhibitor', {company: 'Acme'}),
  ];
  assert.deepEqual(
    await staff.must('PATCH', '/me/notice-settings', {mail: false}),
    {muted: [], mail: false, canMail: true},
  );
  await colleague.must('PATCH', '/me/notice-settings', {muted: ['chat']});
  await visitor.say('Anyone?');
  await wait(2 * SECOND);
  await show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${leaver.invitationId}`,
  );
  await waitForMail();
  assert.deepEqual(
    [staff, colleague, leaver, willing].map(person => mailsTo(person).length),
    [0, 0, 0, 1],
  );
});
