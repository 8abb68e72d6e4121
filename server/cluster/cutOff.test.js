// Redis loses what it is sent, or a node cannot reach it.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestCluster} from '../testing/cluster.js';
import {createShow} from '../testing/show.js';
import {until} from '../testing/until.js';

const {a, b, redis, close} = await startTestCluster();
after(close);
const show = await createShow(a);
const {path, organiser} = show;

const OUTAGES = {
  'the changing node is cut off': [a.link.cut, a.link.mend],
  'Redis is restarted empty': [redis.stop, redis.start],
};

for (const [outage, [begin, end]] of Object.entries(OUTAGES)) {
  test(`no cache stays stale and nobody revoked stays in while ${outage}`, async t => {
    const [revoked, staying, staff] = await Promise.all([
      show.join('visitor'),
      show.join('visitor'),
      show.openStand(outage),
    ]);
    const sockets = await Promise.all(
      [revoked, staying].map(person => b.socket(t, show, person)),
    );
    const nameOnB = async () => (await b.as(staying).must('GET', path)).name;
    await nameOnB();

    await begin();
    await organiser.must('PATCH', path, {name: outage});
    await organiser.must(
      'DELETE',
      `${path}/invitations/${revoked.invitationId}`,
    );
    assert.equal(await sockets[0].closed, 'io server disconnect');
    assert.equal(
      (await b.as(revoked).refusal('GET', path)).error,
      'no_active_invitation',
    );
    await until(async () => (await nameOnB()) === outage);

    // Each node goes on serving its own people, rate limits included.
    const {id} = await staying.must('POST', `${path}/conversations`, {
      exhibitorId: staff.exhibitorId,
    });
    const desk = await a.socket(t, show, staff);
    await desk.request('message:send', {
      conversationId: id,
      clientId: outage,
      text: 'Still here',
    });
    await desk.next('message:new');

    await end();
    // Unlike a dismissal, this makes any client come back and read what it missed.
    assert.equal(await sockets[1].closed, 'transport close');
    const isOnlineOn = ({services}) =>
      services.presence.isOnline(show.id, staff.id);
    await until(() => isOnlineOn(a) === isOnlineOn(b));
  });
}
