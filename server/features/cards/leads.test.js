import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY, MINUTE, SECOND, toIso} from '@exhibition/rules/time';
import {cardShow, namesOf} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {readFile, uploadSample} from '../../testing/uploads.js';

const server = await startTestServer();
after(server.close);

async function standAndVisitor() {
  const show = await cardShow(server);
  const staff = await show.stand('Acme', 'Sam');
  const product = name => staff.must('POST', `${staff.stand}/products`, {name});
  return {show, staff, product, ana: await show.visitor('Ana')};
}

test('a visit names someone only if sharing was on then and is on now', async () => {
  const {staff, product, ana} = await standAndVisitor();
  const before = toIso(server.now());
  await ana.visit(staff);
  await ana.view(await product('Seen in private'));
  server.advance(SECOND);
  await ana.edit({shareOnVisit: true});
  await ana.visit(staff, {at: before});
  assert.deepEqual(await staff.leads(), []);

  server.advance(SECOND);
  const at = toIso(server.now());
  await ana.view(await product('Lamp'));
  server.advance(SECOND);
  await ana.edit({shareOnVisit: false});
  await ana.visit(staff, {at});
  assert.deepEqual(await staff.leads(), []);

  server.advance(SECOND);
  await ana.edit({shareOnVisit: true});
  const [lead] = await staff.leads();
  assert.deepEqual(
    [lead.source, lead.consent, lead.visits, namesOf(lead.products)],
    ['visit', {basis: 'shareOnVisit', at}, 1, ['Lamp']],
  );
  await staff.does('POST', '/conversations', {userId: ana.id, asStand: true});
});

test('a lead shows what was viewed and taken at this stand alone', async () => {
  const {show, staff, product, ana} = await standAndVisitor();
  const rival = await show.stand('Rival', 'Rita');
  const lamp = await product('Lamp');
  const fileUrl = await uploadSample(staff, show.id, 'document');
  await staff.must('POST', `${staff.stand}/documents`, {
    title: 'Prices',
    fileUrl,
  });
  await ana.view(lamp);
  await ana.view(lamp);
  await ana.view(
    await rival.must('POST', `${rival.stand}/products`, {name: 'X'}),
  );
  await readFile(ana, fileUrl);
  await ana.scan(staff);

  const [lead] = await staff.leads();
  assert.deepEqual([lead.source, lead.consent.basis], ['scan', 'swap']);
  assert.deepEqual(namesOf([...lead.products, ...lead.documents]), [
    'Lamp',
    'Prices',
  ]);
  assert.deepEqual(await rival.leads(), []);
});

test('the stand owns a lead, and only the person can take it back', async () => {
  const {show, staff, ana} = await standAndVisitor();
  const leaver = await show.colleague('Acme', 'Leo');
  const ben = await show.visitor('Ben');
  for (const visitor of [ana, ben]) {
    await visitor.scan(leaver);
  }
  await leaver.does('PATCH', `${leaver.leadsPath}/${ana.id}`, {
    ownerId: leaver.id,
  });
  await leaver.does('DELETE', `/contacts/${ana.id}`);
  await show.organiser.must(
    'DELETE',
    `${show.path}/invitations/${leaver.invitationId}`,
  );
  assert.deepEqual(namesOf(await staff.leads('?owner=none&sort=name')), [
    'Ana',
    'Ben',
  ]);

  await ben.does('DELETE', `/contacts/${leaver.id}`);
  const {items} = await ana.does('GET', '/card/holders');
  assert.deepEqual(
    items.map(({companyName}) => companyName),
    ['Acme'],
  );
  await ana.does('DELETE', `/card/holders/${staff.exhibitorId}`);
  assert.deepEqual(await staff.leads(), []);
});

test('a team rates, tags and assigns leads, then filters and sorts them', async () => {
  const {show, staff, ana} = await standAndVisitor();
  const cleo = await show.colleague('Acme', 'Cleo');
  const ben = await show.visitor('Ben', {
    shareOnVisit: true,
    company: 'Brücke',
  });
  const unshared = await show.visitor('Unshared');
  await ana.scan(staff);
  server.advance(MINUTE);
  await ben.visit(staff);
  const pathOf = person => `${staff.leadsPath}/${person.id}`;

  const saved = await staff.does('PATCH', pathOf(ana), {
    rating: 4,
    tags: ['Retail', 'retail', '50%'],
    ownerId: cleo.id,
    version: 0,
  });
  assert.deepEqual([saved.tags, saved.owner.name], [['Retail', '50%'], 'Cleo']);
  await staff.does('PATCH', pathOf(ben), {tags: ['Retail chain']});
  for (const [person, changes, error] of [
    [ana, {note: 'Late', version: 0}, 'stale_version'],
    [ana, {ownerId: ben.id}, 'invalid'],
    [unshared, {rating: 1}, 'not_found'],
  ]) {
    assert.equal(
      (await cleo.fails('PATCH', pathOf(person), changes)).error,
      error,
    );
  }

  for (const [query, names] of Object.entries({
    '': ['Ben', 'Ana'],
    'sort=oldest': ['Ana', 'Ben'],
    'sort=rating': ['Ana', 'Ben'],
    'minRating=4': ['Ana'],
    'minRating=5': [],
    'tag=Retail': ['Ana'],
    'source=visit': ['Ben'],
    'q=brucke': ['Ben'],
    [`owner=${cleo.id}`]: ['Ana'],
  })) {
    assert.deepEqual(namesOf(await cleo.leads(`?${query}`)), names, query);
  }
  const {tags, team} = await cleo.does('GET', `${cleo.leadsPath}/choices`);
  assert.deepEqual(tags, ['50%', 'Retail', 'Retail chain']);
  assert.deepEqual(namesOf(team), ['Cleo', 'Sam']);
});

test('a meeting makes no lead, and shows on one and in its export', async () => {
  const {staff, ana} = await standAndVisitor();
  const slot = toIso(Math.ceil(server.now() / DAY) * DAY + DAY);
  const {exhibitorId} = staff;
  const {id} = await ana.does('POST', '/meetings', {
    exhibitorId,
    slots: [slot],
    topic: 'Prices',
  });
  await staff.does('POST', `/meetings/${id}/accept`, {slot});
  assert.deepEqual(await staff.leads(), []);

  await ana.scan(staff);
  assert.deepEqual((await staff.leads())[0].meetings, [
    {id, status: 'accepted', chosenSlot: slot, topic: 'Prices'},
  ]);
  const {bytes} = await staff.tries('GET', `${staff.leadsPath}.csv`);
  assert.ok(bytes.toString().includes(`accepted ${slot} Prices`));
});
