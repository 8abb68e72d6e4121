// The data of each release opens whole: restored, and with PostgreSQL also moved there.
import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {readConfig} from '../../config.js';
import {restore} from '../../operations/backup.js';
import {withSqlite} from '../../operations/copy.js';
import {moveToPostgres} from '../../operations/move.js';
import {scratchInstallation} from '../scratch.js';
import {startTestServer} from '../server.js';
import {signIn} from '../show.js';
import {readFile} from '../uploads.js';

const here = name => path.join(import.meta.dirname, name);
const releases = (await fs.readdir(import.meta.dirname))
  .filter(name => name.endsWith('.json'))
  .map(name => path.parse(name).name);

/** `now` without the fields that `then` lacks, since a later release may say more. */
function asKnown(now, then) {
  if (Array.isArray(now) && Array.isArray(then)) {
    return now.map((item, index) => asKnown(item, then[index]));
  }
  return now && then && typeof then === 'object'
    ? Object.fromEntries(
        Object.keys(then).map(key => [key, asKnown(now[key], then[key])]),
      )
    : now;
}

async function moveWhenStopped(config) {
  await withSqlite(config.dataDir, sqlite => {
    sqlite.pragma('user_version');
    return assert.rejects(moveToPostgres(config), /stop the server first/);
  });
  await moveToPostgres(config);
}

assert.ok(releases.length > 0);
for (const release of releases) {
  test(`the data of ${release} opens whole`, async t => {
    const {now, replies} = JSON.parse(
      await fs.readFile(here(`${release}.json`)),
    );
    const shared = await scratchInstallation();
    const config = readConfig(shared.env);
    await restore({...config, databaseUrl: ''}, here(`${release}.tar.gz`));
    if (config.databaseUrl) {
      await moveWhenStopped(config);
    }
    const server = await startTestServer({}, {shared, time: {now}});
    t.after(() => server.close().then(shared.remove));

    const people = {};
    for (const {email, path: address, reply} of replies) {
      const person = (people[email] ??= await signIn(server, email));
      assert.deepEqual(
        asKnown(await person.must('GET', address), reply),
        reply,
        address,
      );
    }
    // Last, since a download changes the figures.
    for (const {email, reply} of replies) {
      for (const url of JSON.stringify(reply).match(/\/api\/files\/\w+/g) ??
        []) {
        assert.equal((await readFile(people[email], url)).status, 200, url);
      }
    }
  });
}
