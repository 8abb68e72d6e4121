import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {applyHallUpdate} from '@exhibition/rules/hall';
import {startTestServer} from '../../testing/server.js';
import {createShow} from '../../testing/show.js';

const server = await startTestServer();
after(server.close);

async function openHall() {
  const show = await createShow(server);
  const [staff, visitor] = [
    await show.openStand('Acme'),
    await show.join('visitor'),
  ];
  return {show, staff, visitor, socket: await show.socket(visitor)};
}

const named = (socket, name) =>
  socket.received.filter(entry => entry[0] === name).map(entry => entry[1]);

test('an open hall is kept current with the changed cards alone', async () => {
  const {show, staff, visitor, socket} = await openHall();
  const read = () => visitor.must('GET', `${show.path}/exhibitors?language=de`);
  let list = await read();
  assert.equal(
    (await socket.request('hall:watch', {language: 'de'})).revision,
    list.revision,
  );
  async function catchUp() {
    const current = await read();
    while (list.revision !== current.revision) {
      list = applyHallUpdate(list, await socket.next('hall:update'));
    }
    assert.deepEqual(list, current);
  }

  const newcomer = await show.openStand('Bolt', {
    translations: {de: {description: 'Schrauben'}},
  });
  await newcomer.must('POST', `${newcomer.stand}/products`, {
    name: 'M8',
    isNew: true,
  });
  await show.organiser.must('POST', `${show.path}/categories`, {name: 'Tools'});
  await catchUp();
  await staff.must('POST', `${staff.stand}/unpublish`);
  await catchUp();
  assert.deepEqual(
    list.items.map(({excerpt}) => excerpt),
    ['Schrauben'],
  );
  assert.doesNotMatch(JSON.stringify(named(socket, 'hall:update')), /Acme/);
});

test('a draft is announced to colleagues, and a publish to those at the stand', async () => {
  const {show, staff, socket} = await openHall();
  const {exhibitorId} = staff;
  const colleague = await show.socket(staff);
  await socket.request('hall:watch');
  await show.organiser.must('POST', `${show.path}/categories`, {name: 'Tools'});
  await socket.next('hall:update', update => update.categories);
  await socket.request('stand:watch', {exhibitorId});

  await staff.must('PUT', `${staff.stand}/draft`, {template: 2});
  assert.deepEqual(await colleague.next('stand:update'), {exhibitorId});
  await socket.request('hall:unwatch');
  assert.deepEqual(named(socket, 'stand:update'), []);
  await staff.must('POST', `${staff.stand}/publish`);
  assert.deepEqual(await socket.next('stand:update'), {exhibitorId});
});

test('the hall learns how many staff are online, and those at a stand learn who', async () => {
  const {show, staff, visitor, socket: inHall} = await openHall();
  const {exhibitorId} = staff;
  const [atStand, gone] = [
    await show.socket(visitor),
    await show.socket(visitor),
  ];
  assert.deepEqual((await inHall.request('hall:watch')).stands, {});
  assert.deepEqual(await atStand.request('stand:watch', {exhibitorId}), {
    stands: {[exhibitorId]: 0},
    people: {},
  });
  await gone.request('stand:watch', {exhibitorId});
  await gone.request('stand:unwatch');
  const counted = count => update => update.stands[exhibitorId] === count;

  const [phone, desk] = [await show.socket(staff), await show.socket(staff)];
  assert.deepEqual((await atStand.next('presence:update', counted(1))).people, {
    [staff.id]: true,
  });
  assert.deepEqual(await inHall.next('presence:update', counted(1)), {
    stands: {[exhibitorId]: 1},
  });
  phone.close();
  assert.deepEqual((await inHall.request('hall:watch')).stands, {
    [exhibitorId]: 1,
  });
  desk.close();
  assert.deepEqual((await atStand.next('presence:update', counted(0))).people, {
    [staff.id]: false,
  });
  await inHall.next('presence:update', counted(0));
  await gone.request('hall:unwatch');
  assert.deepEqual(named(gone, 'presence:update'), []);
});

test('presence tells nothing of an unpublished stand or of another event', async () => {
  const {show, staff, socket} = await openHall();
  const elsewhere = await openHall();
  const hidden = await show.join('exhibitor', {company: 'Hidden'});
  await socket.request('hall:watch');
  await show.socket(hidden);
  await elsewhere.show.socket(elsewhere.staff);
  await show.socket(staff);
  await socket.next(
    'presence:update',
    ({stands}) => stands[staff.exhibitorId] === 1,
  );

  const heard = [
    await socket.request('hall:watch'),
    ...named(socket, 'presence:update'),
  ];
  assert.deepEqual(
    new Set(heard.flatMap(({stands}) => Object.keys(stands))),
    new Set([staff.exhibitorId]),
  );
  for (const {exhibitorId} of [hidden, elsewhere.staff]) {
    assert.deepEqual(await socket.request('stand:watch', {exhibitorId}), {
      error: 'not_found',
    });
  }
  assert.equal(
    server.services.presence.isOnline(elsewhere.show.id, staff.id),
    false,
  );

  await hidden.must(
    'POST',
    `${show.path}/exhibitors/${hidden.exhibitorId}/publish`,
  );
  await socket.next(
    'presence:update',
    ({stands}) => stands[hidden.exhibitorId] === 1,
  );
});
