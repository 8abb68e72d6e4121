#!/usr/bin/env node
import {program} from 'commander';
import {isEmail, normaliseEmail} from '@exhibition/rules/text';
import {readConfig, version} from './config.js';
import {createClock} from './core/clock.js';
import {exclusively} from './core/database.js';
import {createCore} from './core/index.js';
import {createAccounts} from './features/accounts/service.js';
import {greeting} from './greeting.js';
import {backup, restore} from './operations/backup.js';
import {moveToPostgres} from './operations/move.js';
import {requireOwnDatabase} from './operations/pairing.js';

// After a restart the whole show knocks at once. Whoever does not fit into this queue, 511 by
// default, is ignored and backs off for up to a minute. The system may cap it.
const BACKLOG = 16_384;

async function serve() {
  const config = readConfig();
  // Loaded here, since no other command needs the web server.
  const {buildApp} = await import('./app.js');
  const app = await buildApp(config);
  const {db, sample, jobs} = app.services;
  await requireOwnDatabase(app.services);
  // Nodes that start together make one sample show between them.
  const newSample = await exclusively(db, 'sample', async () => {
    const made = config.sampleShow ? await sample.makeOnce() : undefined;
    await app.listen({host: config.host, port: config.port, backlog: BACKLOG});
    await made?.keep();
    return made;
  });
  jobs.start();
  // Under npm one Ctrl-C can arrive twice, and the second must not cut the stop short.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= app.close()));
  }
  console.log(
    greeting({
      config,
      newSample,
      oldSample: await sample.find(),
    }),
  );
}

async function admin(address) {
  const email = normaliseEmail(address);
  if (!isEmail(email)) {
    throw new Error(`"${address}" is not an email address`);
  }
  const config = readConfig();
  const core = await createCore({config, clock: createClock(), log: console});
  const password = await createAccounts(core).makeAdmin(email);
  await core.db.destroy();
  console.log(
    `${email} is a server admin. Sign in at ${config.publicUrl}/console with this one-time password:`,
  );
  console.log(password);
}

program
  .name('exhibition')
  .description('A self-hosted platform for invite-only online trade shows')
  .version(version);
program
  .command('serve')
  .description(
    'migrate the database, then serve the API, web client and console',
  )
  .action(serve);
program
  .command('admin')
  .argument('<email>')
  .description('create or reset a server admin, and print a one-time password')
  .action(admin);
program
  .command('backup')
  .argument('<file>')
  .description('save the database, files and secret, also while serving')
  .action(async file => {
    await backup(readConfig(), file);
    console.log(
      `Saved to ${file}. It holds the server's secret: keep it safe.`,
    );
  });
program
  .command('restore')
  .argument('<file>')
  .description('unpack a backup into an empty DATA_DIR and database')
  .action(async file => {
    await restore(readConfig(), file);
    console.log(`Restored from ${file}.`);
  });
program
  .command('move-to-postgres')
  .description('move the SQLite database in DATA_DIR to DATABASE_URL')
  .action(async () => {
    const kept = await moveToPostgres(readConfig());
    console.log(
      `Moved. Serve with this DATABASE_URL from now on. The old database is kept as ${kept}.`,
    );
  });

await program
  .parseAsync()
  .catch(error => program.error(`exhibition: ${error.message || error.code}`));
