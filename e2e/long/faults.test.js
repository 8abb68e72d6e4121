// One server, under traffic: nothing acknowledged is lost or doubled, and nobody is signed out.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '@exhibition/rules/time';
import {startMailbox} from '../../server/testing/mailbox.js';
import {startProxy} from '../../server/testing/proxy.js';
import {launchServer, startTestServer} from '../../server/testing/server.js';
import {newAddress} from '../../server/testing/show.js';
import {
  PDF,
  readFile,
  uploadForm,
  uploadSample,
} from '../../server/testing/uploads.js';
import {startTraffic} from '../faults/traffic.js';

const BUSY = {CHAT_PER_MINUTE: '100000'};

test('the server is killed twenty times', async t => {
  const server = await launchServer(BUSY);
  t.after(server.close);
  const traffic = await startTraffic(t, server);
  for (let kills = 0; kills < 20; kills++) {
    await traffic.flows();
    await server.restart('SIGKILL');
  }
  await traffic.finish();
});

test('the mail server is down', async t => {
  const mailbox = await startMailbox();
  const link = await startProxy(() => mailbox.url);
  const server = await startTestServer({
    ...BUSY,
    SMTP_URL: `smtp://${link.address}`,
  });
  t.after(async () => {
    await server.close();
    await Promise.all([link.close(), mailbox.close()]);
  });
  const traffic = await startTraffic(t, server);
  const {organiser, path} = traffic.show;
  const addresses = Array.from({length: 25}, newAddress);
  for (const email of addresses) {
    await organiser.must('POST', `${path}/invitations`, {email});
  }

  link.cut();
  await organiser.must('POST', `${path}/credentials`, {send: 'mail'});
  for (const wait of [1, 2]) {
    await Promise.all([server.runJobs(), traffic.flows()]);
    server.advance(wait * MINUTE);
  }
  assert.equal(mailbox.mails.length, 0);

  link.mend();
  await server.runJobs();
  server.advance(10 * MINUTE);
  await server.runJobs();
  assert.deepEqual(
    mailbox.mails.flatMap(({recipients}) => recipients).sort(),
    addresses.sort(),
  );
  await traffic.finish();
});

test('the disk is at its floor', async t => {
  const server = await launchServer(BUSY);
  t.after(server.close);
  const traffic = await startTraffic(t, server);
  const {show, visitor} = traffic;
  const earlier = await uploadSample(visitor, show.id, 'photo');
  const upload = () =>
    visitor.call('POST', '/uploads', uploadForm(show.id, 'attachment', PDF));

  server.env.FREE_SPACE_FLOOR_MB = '1000000000';
  await server.restart();
  await traffic.flows();
  assert.equal((await upload()).body.error, 'storage_full');
  assert.equal((await readFile(visitor, earlier)).status, 200);

  server.env.FREE_SPACE_FLOOR_MB = '0';
  await server.restart();
  assert.equal((await upload()).status, 200);
  await traffic.finish();
});
