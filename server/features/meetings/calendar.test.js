import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {instantsAt} from '@exhibition/rules/time';
import {startMailbox} from '../../testing/mailbox.js';
import {entriesIn, meetingShow} from '../../testing/meetings.js';
import {startTestServer} from '../../testing/server.js';

// The server's own zone must make no difference.
process.env.TZ = 'Pacific/Chatham';

const mailbox = await startMailbox();
const server = await startTestServer({
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Fair <fair@example.com>',
});
server.advance(Date.parse('2027-09-01T00:00Z') - server.now());
after(async () => {
  await server.close();
  await mailbox.close();
});

async function nextInvitation({email}) {
  server.advance(1000);
  await server.runJobs();
  const mail = await mailbox.next(email);
  const text = String(mail.attachments[0].content);
  return {
    mail,
    text,
    method: /^METHOD:(\w+)/m.exec(text)[1],
    ...entriesIn(text)[0],
  };
}

test('09:00 in Madrid is written in UTC, and a topic stays text', async () => {
  const {show, staff, visitor, answer} = await meetingShow(server);
  const [slot] = instantsAt('2027-09-02T09:00', 'Europe/Madrid');
  const topic = `Lamps; shades, END:VEVENT ${'照明'.repeat(60)}`;
  const meeting = await visitor.must('POST', `${show.path}/meetings`, {
    exhibitorId: staff.exhibitorId,
    slots: [slot],
    topic,
  });
  const path = `${show.path}/meetings/${meeting.id}/calendar.ics`;
  assert.equal((await visitor.call('GET', path)).status, 404);
  await answer(staff, meeting, 'accept', {slot});

  const {bytes, headers} = await visitor.call('GET', path);
  assert.match(headers.get('content-type'), /^text\/calendar/);
  assert.match(String(bytes), /^DTSTART:20270902T070000Z\r$/m);
  const [entry] = entriesIn(bytes);
  assert.equal(entry.dtend, '2027-09-02T07:30:00Z');
  assert.equal(entry.summary, 'Meeting with Lumen');
  assert.ok(entry.description.startsWith(topic));
});

test('accepted, moved twice and cancelled, a meeting is one entry whose sequence rises', async () => {
  const {show, staff, visitor, at, book, answer} = await meetingShow(server);
  const [mailed, exported] = [[], []];
  async function collect() {
    mailed.push(await nextInvitation(visitor));
    exported.push(
      ...entriesIn(
        (await visitor.call('GET', `${show.path}/agenda.ics`)).bytes,
      ),
    );
  }
  const meeting = await book(at(9));
  await collect();
  for (const slot of [at(10), at(11)]) {
    await answer(visitor, meeting, 'offer', {slots: [slot]});
    await answer(staff, meeting, 'accept', {slot});
    await collect();
  }
  await answer(staff, meeting, 'cancel');
  await collect();

  for (const entries of [mailed, exported]) {
    assert.deepEqual(
      entries.map(({uid, sequence, status, dtstart}) => [
        uid,
        sequence,
        status,
        Date.parse(dtstart),
      ]),
      [
        [meeting.id, '2', 'CONFIRMED', Date.parse(at(9))],
        [meeting.id, '4', 'CONFIRMED', Date.parse(at(10))],
        [meeting.id, '6', 'CONFIRMED', Date.parse(at(11))],
        [meeting.id, '7', 'CANCELLED', Date.parse(at(11))],
      ],
    );
  }
  assert.deepEqual(
    mailed.map(({method}) => method),
    ['REQUEST', 'REQUEST', 'REQUEST', 'CANCEL'],
  );
  assert.equal(mailed[0].organizer, 'mailto:fair@example.com');
  assert.ok(!mailed[0].text.replaceAll('\r\n ', '').includes(staff.email));
});

test('a new host is invited in their own language and zone, and the old one released', async () => {
  const {show, staff, visitor, at, book, answer, colleague} =
    await meetingShow(server);
  const omar = await colleague();
  await omar.must('PATCH', '/me', {locale: 'de', timezone: 'Asia/Tokyo'});
  const meeting = await book(at(9));
  assert.equal((await nextInvitation(staff)).method, 'REQUEST');
  await answer(visitor, meeting, 'offer', {slots: [at(10)]});
  await answer(omar, meeting, 'accept', {slot: at(10)});

  assert.equal((await nextInvitation(staff)).method, 'CANCEL');
  const {mail} = await nextInvitation(omar);
  assert.equal(mail.subject, 'Bestätigt: Termin mit Kenji, Aoba');
  assert.match(mail.text, /19:00 \(Tokio, UTC\+9\)/);
  assert.deepEqual(
    entriesIn((await staff.call('GET', `${show.path}/agenda.ics`)).bytes),
    [],
  );
});
