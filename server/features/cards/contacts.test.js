import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {cardShow, namesOf} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {readFile, uploadSample} from '../../testing/uploads.js';

const server = await startTestServer();
after(server.close);

async function twoContacts() {
  const show = await cardShow(server);
  const [ana, ben] = [await show.visitor('Ana'), await show.visitor('Ben')];
  await ana.scan(ben);
  return {show, ana, ben};
}

test('a card is filled once from the invitation, with sharing off', async () => {
  const show = await cardShow(server);
  const ana = show.equip(
    await show.join('visitor', {name: 'Ana', company: 'Lumen'}),
  );
  const cards = await Promise.all(
    [1, 2, 3].map(() => ana.does('GET', '/card')),
  );
  const {name, company, email, shareOnVisit, listed} = cards[2];
  assert.deepEqual(
    {name, company, email, shareOnVisit, listed},
    {
      name: 'Ana',
      company: 'Lumen',
      email: ana.email,
      shareOnVisit: false,
      listed: false,
    },
  );
  const invitation = `${show.path}/invitations/${ana.invitationId}`;
  await show.organiser.must('PATCH', invitation, {name: 'Anna'});
  await server.runJobs();
  assert.equal((await ana.does('GET', '/card')).name, 'Ana');
});

test('a card takes any of its fields, and names each bad one', async () => {
  const ana = await (await cardShow(server)).visitor('Ana');
  const saved = await ana.edit({website: 'lumen.example', email: ''});
  assert.deepEqual(
    [saved.name, saved.website, saved.email],
    ['Ana', 'https://lumen.example', null],
  );
  const {fields} = await ana.fails('PUT', '/card', {
    name: ' ',
    phone: 'call me',
    website: 'ftp://lumen.example',
  });
  assert.deepEqual(fields, {
    name: {code: 'required'},
    phone: {code: 'phone'},
    website: {code: 'link'},
  });
  const stale = await ana.fails('PUT', '/card', {title: 'CEO', version: 1});
  assert.equal(stale.error, 'stale_version');
});

test('a contact stays current, and its photo is for those who hold the card', async t => {
  const {show, ana, ben} = await twoContacts();
  const stranger = await show.visitor('Stranger');
  const socket = await show.socket(ana);
  t.after(socket.close);
  const photoUrl = await uploadSample(ben, show.id, 'photo');
  const taken = await ana.fails('PUT', '/card', {photoUrl});
  assert.equal(taken.fields.photoUrl.code, 'unknown_file');

  await ben.edit({title: 'Buyer', photoUrl, listed: true});
  assert.deepEqual(await socket.next('card:update'), {userId: ben.id});
  assert.equal((await ana.contacts())[0].card.title, 'Buyer');
  assert.equal((await readFile(ana, photoUrl)).status, 200);
  assert.equal((await readFile(stranger, photoUrl)).status, 404);
  await ben.edit({photoUrl: null});
  assert.equal((await readFile(ana, photoUrl)).status, 404);
});

test('notes are private, and one written offline loses no other', async () => {
  const {ana, ben} = await twoContacts();
  const write = body => ana.does('PUT', `/contacts/${ben.id}/note`, body);
  await write({note: 'From the laptop'});
  const late = {note: 'From the phone', base: ''};
  await write(late);
  await write(late);
  assert.equal(
    (await ana.contacts())[0].note,
    'From the laptop\n\nFrom the phone',
  );
  assert.equal((await ben.contacts())[0].note, '');
});

test('either side can remove a contact, which ends their chat', async () => {
  const {ana, ben} = await twoContacts();
  await ana.does('POST', '/conversations', {userId: ben.id});
  await ben.does('DELETE', `/contacts/${ana.id}`);
  assert.deepEqual([await ana.contacts(), await ben.contacts()], [[], []]);
  for (const [method, path, body] of [
    ['GET', `/cards/${ben.id}`],
    ['PUT', `/contacts/${ben.id}/note`, {note: 'Late'}],
    ['POST', '/conversations', {userId: ben.id}],
  ]) {
    assert.equal((await ana.fails(method, path, body)).error, 'not_found');
  }
});

test('deleting a card takes every row about it, and it is not filled again', async () => {
  const {show, ana, ben} = await twoContacts();
  const staff = await show.stand('Acme', 'Sam');
  await ana.edit({shareOnVisit: true});
  await staff.scan(ana);
  await staff.does('PATCH', `${staff.leadsPath}/${ana.id}`, {rating: 5});
  await ana.does('PUT', `/contacts/${ben.id}/note`, {note: 'Hers'});
  await ben.does('PUT', `/contacts/${ana.id}/note`, {note: 'His'});

  const {db} = server.services;
  await db.deleteFrom('cards').where('userId', '=', ana.id).execute();
  for (const table of [
    'sharePeriods',
    'cardCodes',
    'cardSwaps',
    'contactNotes',
    'standShares',
    'leadDetails',
  ]) {
    const rows = await db.selectFrom(table).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(ana.id), table);
  }
  assert.equal((await ana.tries('GET', '/card')).status, 404);
  assert.equal((await ana.tries('PUT', '/card', {name: 'Ana'})).status, 404);
});

test('the directory holds staff and those who opt in, found without accents', async () => {
  const show = await cardShow(server);
  const ana = await show.visitor('Ana', {listed: true});
  await show.visitor('Jürgen Groß', {listed: true, title: '100% Buyer'});
  await show.visitor('Jürgen Hidden');
  await show.stand('Acme', 'Sam');
  await show.colleague('Unpublished', 'Una');
  const awaited = await show.invite('exhibitor', {
    company: 'Acme',
    name: 'Tpyo',
  });
  const search = async (q = '') =>
    namesOf(
      (await ana.does('GET', `/directory?q=${encodeURIComponent(q)}`)).items,
    );

  assert.deepEqual(await search(), ['Jürgen Groß', 'Sam', 'Tpyo']);
  assert.deepEqual(await search('gross JURGEN'), ['Jürgen Groß']);
  assert.deepEqual(await search('%'), ['Jürgen Groß']);

  const invitation = `${show.path}/invitations/${awaited.invitationId}`;
  await show.organiser.must('PATCH', invitation, {name: 'Tom'});
  await server.runJobs();
  assert.deepEqual(await search('acme'), ['Sam', 'Tom']);
  await show.organiser.must('DELETE', invitation);
  assert.deepEqual(await search('acme'), ['Sam']);
});

test('suggestions follow interests, give their reason and leave out contacts', async () => {
  const show = await cardShow(server);
  const categories = `${show.path}/categories`;
  const {id} = await show.organiser.must('POST', categories, {name: 'Light'});
  const staff = await show.stand('Lumen', 'Sam', {category: id});
  await show.stand('Other', 'Olga');
  await show.visitor('Ben', {interests: [id], listed: true});
  await show.visitor('Hidden', {interests: [id]});
  const ana = await show.visitor('Ana', {interests: [id]});
  async function suggested() {
    const {stands, people} = await ana.does('GET', '/suggestions');
    return [...stands, ...people].map(
      ({name, companyName, reason}) => `${companyName ?? name} ${reason.kind}`,
    );
  }
  assert.deepEqual(await suggested(), [
    'Lumen category',
    'Sam exhibits',
    'Ben shared',
  ]);
  await ana.scan(staff);
  assert.deepEqual(await suggested(), ['Ben shared']);
});
