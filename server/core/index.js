import fs from 'node:fs/promises';
import {createAccess} from './access.js';
import {createBus} from './bus.js';
import {createCaches} from './caches.js';
import {createCluster} from './cluster/index.js';
import {migrate, openDatabase} from './database.js';
import {createJobs} from './jobs.js';
import {createLimits} from './limits.js';
import {createMail} from './mail/index.js';
import {createRealtime} from './realtime.js';
import {createSecrets} from './secrets.js';
import {createSessions} from './sessions.js';
import {createWriteGate} from './sqlite.js';

// In order: each may use those above it.
const PARTS = {
  secrets: createSecrets,
  bus: createBus,
  cluster: createCluster,
  caches: createCaches,
  limits: createLimits,
  jobs: createJobs,
  mail: createMail,
  sessions: createSessions,
  access: createAccess,
  realtime: createRealtime,
};

/**
 * Opens and migrates the database, and gives the services that every feature stands on.
 * `isNode` is for the process that serves, as against a command.
 */
export async function createCore({config, clock, log, isNode = false}) {
  await fs.mkdir(config.dataDir, {recursive: true, mode: 0o700});
  const writeGate = createWriteGate();
  const services = {
    config,
    clock,
    log,
    isNode,
    writeGate,
    db: openDatabase(config, log, writeGate),
  };
  await migrate(services.db);
  for (const [name, create] of Object.entries(PARTS)) {
    services[name] = create(services);
  }
  return services;
}
