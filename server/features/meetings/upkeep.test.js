import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {stateOf} from '@exhibition/rules/meetings';
import {DAY, MINUTE, toIso} from '@exhibition/rules/time';
import {meetingShow} from '../../testing/meetings.js';
import {startTestServer} from '../../testing/server.js';

const server = await startTestServer();
after(() => server.close());

test('free slots follow hours, blocks, bookings and the meeting length', async () => {
  const {show, staff, visitor, at, book, request, refusal, colleague} =
    await meetingShow(server, {meetingMinutes: 60});
  const omar = await colleague();
  const hours = {zone: 'UTC', hours: [{from: '09:00', to: '13:00'}]};
  await staff.must('PUT', `${show.path}/availability`, {
    ...hours,
    languages: ['ja'],
  });
  await omar.must('PUT', `${show.path}/availability`, {
    ...hours,
    blocks: [{startsAt: at(9), endsAt: at(11)}],
  });
  await book(at(9), show.organiser);
  await book(at(11), visitor, await show.openStand('Rival'));
  const pending = await request([at(10)]);

  const {items} = await visitor.must('GET', `${staff.stand}/slots?zone=UTC`);
  const thatDay = items
    .map(slot => slot.startsAt)
    .filter(slot => slot > at(0) && slot < at(24));
  assert.deepEqual(thatDay.sort(), [at(10), at(12)]);
  const forOmar = {slot: at(10), assigneeId: omar.id};
  assert.equal(
    (await refusal(staff, pending, 'accept', forOmar)).error,
    'slot_taken',
  );

  const backwards = {zone: 'UTC', blocks: [{startsAt: at(2), endsAt: at(1)}]};
  const {fields} = await omar.refusal(
    'PUT',
    `${show.path}/availability`,
    backwards,
  );
  assert.deepEqual(fields, {'blocks[0]': {code: 'before_start'}});

  await show.organiser.must('PATCH', show.path, {
    startsAt: at(0),
    opensAt: toIso(server.now() - DAY),
  });
  assert.deepEqual(await visitor.must('GET', `${staff.stand}/staffing`), {
    nextStaffedAt: at(9),
    languages: ['ja'],
    zone: 'UTC',
  });
});

test('shortening an event lists, then cancels, what no longer fits', async () => {
  const {show, visitor, at, book, request, read} = await meetingShow(server);
  const [fits, late] = [await book(at(11, 30)), await book(at(12))];
  const [partly, wholly] = [
    await request([at(9), at(15)]),
    await request([at(15)]),
  ];

  const {items} = await show.organiser.must(
    'GET',
    `${show.path}/meetings-outside?endsAt=${at(12)}`,
  );
  assert.deepEqual(items.map(({id}) => id).sort(), [late.id, wholly.id].sort());
  assert.equal(items[0].topic, undefined);
  assert.equal((await read(late)).status, 'accepted');

  await show.organiser.must('PATCH', show.path, {endsAt: at(12)});
  assert.equal((await read(fits)).status, 'accepted');
  assert.deepEqual((await read(partly)).slots, [at(9)]);
  const notices = (await visitor.must('GET', `${show.path}/notices`)).items;
  for (const meeting of [late, wholly]) {
    const {status, endedBy} = await read(meeting);
    assert.deepEqual([status, endedBy], ['cancelled', 'event']);
    assert.ok(
      notices.some(
        ({kind, subjectId}) =>
          kind === 'meetings_cancelled' && subjectId === meeting.id,
      ),
    );
  }
});

test("a leaver's meetings return to the team, and a revoked visitor's are cancelled", async () => {
  const {show, staff, visitor, at, book, read, answer, colleague} =
    await meetingShow(server);
  const omar = await colleague();
  const meeting = await book(at(10));
  async function revoke({invitationId}) {
    await show.organiser.must(
      'DELETE',
      `${show.path}/invitations/${invitationId}`,
    );
    await server.runJobs();
  }

  await revoke(staff);
  const {status, slots, assigneeId} = await read(meeting);
  assert.deepEqual([status, slots, assigneeId], ['requested', [at(10)], null]);
  const {items} = await omar.must('GET', `${show.path}/notices`);
  assert.ok(
    items.some(
      ({kind, read: isRead}) => kind === 'meetings_returned' && !isRead,
    ),
  );
  assert.equal(
    (await answer(omar, meeting, 'accept', {slot: at(10)})).assigneeId,
    omar.id,
  );

  await revoke(visitor);
  assert.equal((await read(meeting, omar)).status, 'cancelled');
});

test('a request whose slots have passed has expired, and can be offered new ones', async () => {
  const {staff, at, request, answer, refusal} = await meetingShow(server);
  const slot = toIso(server.now() + MINUTE);
  const meeting = await request([slot]);
  server.advance(MINUTE);
  assert.equal(stateOf(meeting, server.now()), 'expired');
  assert.equal(
    (await refusal(staff, meeting, 'accept', {slot})).fields.slot.code,
    'slot_past',
  );
  const revived = await answer(staff, meeting, 'offer', {slots: [at(10)]});
  assert.equal(stateOf(revived, server.now()), 'requested');
});
