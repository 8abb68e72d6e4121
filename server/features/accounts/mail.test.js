import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {HOUR, MINUTE, SECOND} from '@exhibition/rules/time';
import {startMailbox} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {createShow, newAddress, signIn} from '../../testing/show.js';

const mailbox = await startMailbox();
const server = await startTestServer({
  SMTP_URL: mailbox.url,
  PUBLIC_URL: 'https://fair.example.com',
});
after(() => server.close().then(mailbox.close));

async function deliver(wait = SECOND) {
  server.advance(wait);
  await server.runJobs();
}

async function mailCredentials(show, details) {
  const invitation = await show.organiser.must(
    'POST',
    `${show.path}/invitations`,
    {email: newAddress(), ...details},
  );
  const {items} = await show.organiser.must(
    'POST',
    `${show.path}/credentials`,
    {send: 'mail'},
  );
  assert.deepEqual(
    items.map(({email, password}) => [email, password]),
    [[invitation.email, undefined]],
  );
  const state = async () =>
    (
      await show.organiser.must(
        'GET',
        `${show.path}/invitations?q=${invitation.email}`,
      )
    ).items[0].mailState;
  return {email: invitation.email, state};
}

async function resetLink(email) {
  await server.anonymous.must('POST', '/auth/forgot', {email});
  await deliver();
  return new URL(/https:\S+/.exec((await mailbox.next(email)).text)[0]);
}

const reset = (link, password) =>
  server.anonymous.call('POST', '/auth/reset', {
    token: link.searchParams.get('token'),
    password,
  });

test('the mailed password signs in, from the text part and from the HTML part', async () => {
  const show = await createShow(server, {
    name: 'Messe <b>&</b> Co',
    startsAt: '2020-05-18T07:00Z',
  });
  const name = 'Zoë", <x@example.com>\r\nBcc: y@example.com';
  const {email} = await mailCredentials(show, {name, locale: 'de'});
  await deliver();
  const {text, html, subject, recipients} = await mailbox.next(email);
  assert.deepEqual(recipients, [email]);
  assert.equal(subject, 'Ihre Einladung zu Messe <b>&</b> Co');
  assert.match(text, /18\. Mai 2020, \d+:00 \(Berlin, UTC\+\d\)/);
  assert.doesNotMatch(html, /<b>|<x@/);
  const fromText = /Einmalpasswort\n(.+)/.exec(text)[1];
  const fromHtml = /Einmalpasswort.*?<code[^>]*>(.*?)</s.exec(html)[1];
  for (const password of [fromText, fromHtml]) {
    assert.equal(
      (await signIn(server, email, password)).session.mustChangePassword,
      true,
    );
  }
});

test('mail outlasts an outage, sealed, and a final refusal is shown', async () => {
  const show = await createShow(server, {languages: ['ar']});
  const waiting = await mailCredentials(show);
  mailbox.refuseWith = 451;
  await deliver();
  assert.equal(await waiting.state(), 'queued');
  const letters = () =>
    server.services.db
      .selectFrom('mails')
      .select('letter')
      .where('letter', 'is not', null)
      .execute();
  const [{letter}] = await letters();
  assert.ok(!Buffer.from(letter, 'base64').includes(waiting.email));

  mailbox.refuseWith = undefined;
  await deliver(MINUTE);
  assert.match((await mailbox.next(waiting.email)).html, /lang="ar" dir="rtl"/);
  assert.equal(await waiting.state(), 'sent');

  const unknown = await mailCredentials(show);
  mailbox.refuseWith = 550;
  await deliver();
  mailbox.refuseWith = undefined;
  assert.equal(await unknown.state(), 'failed');
  assert.deepEqual(await letters(), []);
});

test('a reset link survives a scanner, works once and signs out every device', async () => {
  const visitor = await (await createShow(server)).join('visitor');
  const link = await resetLink(visitor.email);
  assert.equal(link.origin, 'https://fair.example.com');
  await fetch(server.origin + link.pathname + link.search);

  const replies = await Promise.all([
    reset(link, 'a new passphrase'),
    reset(link, 'a new passphrase'),
  ]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [204, 422]);
  assert.equal((await visitor.call('GET', '/me')).status, 401);
  assert.equal(
    (await signIn(server, visitor.email, 'a new passphrase')).session
      .mustChangePassword,
    false,
  );
});

test('a reset link lasts an hour, and asking tells and floods nobody', async () => {
  const {email} = await (await createShow(server)).join('visitor');
  const link = await resetLink(email);
  const before = mailbox.mails.length;
  for (const address of [email, email, email, email, newAddress()]) {
    assert.equal(
      (await server.anonymous.call('POST', '/auth/forgot', {email: address}))
        .status,
      204,
    );
  }
  await deliver();
  assert.equal(mailbox.mails.length, before + 2);
  server.advance(HOUR);
  assert.equal(
    (await reset(link, 'a new passphrase')).body.fields.token.code,
    'link_expired',
  );
});

test('with mail, a chosen password is not the organiser’s to reset', async () => {
  const show = await createShow(server);
  const [organiser, {invitationId}] = [
    await show.join('organiser'),
    await show.join('visitor'),
  ];
  const {items} = await organiser.must('POST', `${show.path}/credentials`, {
    invitationIds: [invitationId],
    reissue: true,
  });
  assert.equal(items[0].refused, 'use_reset_link');
});

test('a reset lifts the pause after wrong passwords', async () => {
  const {email} = await (await createShow(server)).join('visitor');
  for (let n = 0; n < 10; n++) {
    await assert.rejects(
      signIn(server, email, `guess ${n}`),
      /invalid_credentials/,
    );
  }
  await reset(await resetLink(email), 'a new passphrase');
  assert.equal((await signIn(server, email, 'a new passphrase')).email, email);
});

test('credentials that are still queued do not go to someone who was revoked', async () => {
  const show = await createShow(server);
  const {email} = await mailCredentials(show);
  const {items} = await show.organiser.must(
    'GET',
    `${show.path}/invitations?q=${email}`,
  );
  await show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${items[0].id}`,
  );
  await deliver();
  assert.deepEqual(
    mailbox.mails.filter(({recipients}) => recipients.includes(email)),
    [],
  );
});
