// Marks every field of one card, then reads all that the server will give to everyone else.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {DAY, SECOND, toIso} from '@exhibition/rules/time';
import {cardShow} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {readFile, uploadSample} from '../../testing/uploads.js';

const server = await startTestServer();
after(server.close);

const IDENTITY = {
  name: 'marker-name',
  title: 'marker-title',
  company: 'marker-company',
};
const DETAILS = {
  phone: '+99 555 0100 777',
  email: 'marker-email@example.com',
  website: 'https://marker-site.example',
};
const NOTE = 'marker-note';

const NOTHING = [];
const LISTING = Object.keys(IDENTITY);
const WHOLE_CARD = [...LISTING, ...Object.keys(DETAILS), 'photoUrl', 'photo'];

const readable = ({bytes, headers}) =>
  headers.get('content-type')?.includes('spreadsheet')
    ? Object.values(unzipSync(bytes))
        .map(part => strFromU8(part))
        .join()
    : bytes.toString();

async function markedShow(t) {
  const show = await cardShow(server);
  const staff = await show.stand('Acme', 'Sam');
  const others = {
    staff,
    colleague: await show.colleague('Acme', 'Cleo'),
    rival: await show.stand('Rival', 'Rita'),
    visitor: await show.visitor('Ben'),
    organiser: show.equip(show.organiser),
  };
  const ana = await show.visitor('Ana');
  const photoUrl = await uploadSample(ana, show.id, 'photo');
  const markers = {...IDENTITY, ...DETAILS, photoUrl, note: NOTE};
  await ana.edit({...IDENTITY, ...DETAILS, photoUrl});
  const {id: conversationId} = await ana.does('POST', '/conversations', {
    exhibitorId: staff.exhibitorId,
  });
  const sockets = new Map();
  for (const person of [ana, ...Object.values(others)]) {
    sockets.set(person, await show.socket(person));
    t.after(sockets.get(person).close);
  }

  async function seenBy(person) {
    const params = {
      eventId: show.id,
      exhibitorId: person.exhibitorId ?? staff.exhibitorId,
      userId: ana.id,
      id: conversationId,
    };
    const replies = await Promise.all(
      server.app.declared.routes
        .filter(({method, access}) => method === 'GET' && access !== 'public')
        .map(({url}) =>
          url.replace(/:(\w+)/g, (_, key) => params[key] ?? randomUUID()),
        )
        .map(path => person.call('GET', path)),
    );
    // An answer on the socket comes after every frame that was sent before it.
    await sockets.get(person).request('hall:unwatch', {});
    const frames = JSON.stringify(sockets.get(person).received.splice(0));
    const all = [...replies.map(readable), frames].join();
    const hasPhoto = (await readFile(person, photoUrl)).status === 200;
    return [
      ...Object.keys(markers).filter(field => all.includes(markers[field])),
      ...(hasPhoto ? ['photo'] : []),
    ];
  }

  return {
    ana,
    ...others,
    say: content =>
      sockets.get(ana).request('message:send', {
        conversationId,
        clientId: randomUUID(),
        ...content,
      }),
    /** Whoever `expected` leaves out must see nothing. */
    async assertSeen(expected) {
      for (const [name, person] of Object.entries(others)) {
        assert.deepEqual(await seenBy(person), expected[name] ?? NOTHING, name);
      }
    },
  };
}

test('visiting, chatting and asking for a meeting give away nothing of a card', async t => {
  const {ana, staff, say, assertSeen} = await markedShow(t);
  await ana.visit(staff);
  await say({text: 'Hello'});
  await ana.does('POST', '/meetings', {
    exhibitorId: staff.exhibitorId,
    slots: [toIso(Math.ceil(server.now() / DAY) * DAY + DAY)],
  });
  const [{id}] = (await staff.does('GET', '/conversations')).items;
  const asked = await staff.ask({conversationId: id});
  await assertSeen({});
  await ana.does('POST', `/swaps/${asked.id}/decline`);
  server.advance(SECOND);
  await ana.edit({shareOnVisit: true});
  await assertSeen({});
});

test('sharing on a visit shows the card to that stand, until it is switched off', async t => {
  const {ana, staff, assertSeen} = await markedShow(t);
  await ana.edit({shareOnVisit: true});
  await ana.visit(staff);
  await assertSeen({
    staff: WHOLE_CARD,
    colleague: WHOLE_CARD,
    organiser: LISTING,
  });
  await ana.edit({shareOnVisit: false});
  await assertSeen({});
});

test('asking and being listed show a name, title and company, and no more', async t => {
  const {ana, staff, assertSeen} = await markedShow(t);
  await ana.ask({exhibitorId: staff.exhibitorId});
  await assertSeen({staff: LISTING, colleague: LISTING});
  await ana.edit({listed: true});
  const everyone = ['staff', 'colleague', 'rival', 'visitor', 'organiser'];
  await assertSeen(Object.fromEntries(everyone.map(name => [name, LISTING])));
});

test('a swap shows the card to the other side, and a note to nobody', async t => {
  const {ana, staff, visitor, assertSeen} = await markedShow(t);
  await visitor.scan(ana);
  await staff.scan(ana);
  await ana.does('PUT', `/contacts/${visitor.id}/note`, {note: NOTE});
  await staff.does('PUT', `/contacts/${ana.id}/note`, {note: NOTE});
  await assertSeen({
    visitor: WHOLE_CARD,
    colleague: WHOLE_CARD,
    staff: [...WHOLE_CARD.slice(0, -1), 'note', 'photo'],
  });
  for (const {id} of [visitor, staff]) {
    await ana.does('DELETE', `/contacts/${id}`);
  }
  await assertSeen({});
});

test('a card sent in a thread is for its members, and makes no lead', async t => {
  const {staff, say, assertSeen} = await markedShow(t);
  await say({card: true});
  await assertSeen({staff: WHOLE_CARD, colleague: WHOLE_CARD});
  assert.deepEqual(await staff.leads(), []);
});
