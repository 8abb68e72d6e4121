import {randomInt, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function listenOn(port) {
  const listener = net.createServer().listen(port, '127.0.0.1').unref();
  await once(listener, 'listening');
  return listener;
}

/**
 * A port that stays free while its server starts or restarts. It lies below those that the
 * system gives out, and the one after it is held, so that other test processes pass it over.
 */
export async function freePort() {
  const port = 2 * randomInt(10_000, 15_000);
  try {
    await listenOn(port + 1);
    await once((await listenOn(port)).close(), 'close');
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return freePort();
  }
}

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty installation: on PostgreSQL if TEST_DATABASE_URL is set, else on SQLite.
 * Given a `shared` one, they are those of a further node of it, which removes nothing.
 */
export async function scratchInstallation(shared) {
  const port = await freePort();
  const ports = {
    PORT: String(port),
    // UDP. Servers that began at the same port would race for it.
    MEDIA_PORTS: `${port}-${port + 999}`,
    RTMP_PORT: String(await freePort()),
  };
  if (shared) {
    return {env: {...shared.env, ...ports}, remove() {}};
  }
  const env = {
    HOST: '127.0.0.1',
    ...ports,
    DATA_DIR: await fs.mkdtemp(path.join(os.tmpdir(), 'exhibition-')),
    DATABASE_URL: '',
    REDIS_URL: '',
    SMTP_URL: '',
    PUBLIC_URL: '',
    SAMPLE_SHOW: 'off',
    FREE_SPACE_FLOOR_MB: '0',
    // Benchmarks ask far more of one person than any app does.
    REQUESTS_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
  };
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await onPostgres(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
      pathname: database,
    }).href;
  }
  async function remove() {
    await fs.rm(env.DATA_DIR, {recursive: true, force: true});
    if (env.DATABASE_URL) {
      await onPostgres(`drop database ${database} with (force)`);
    }
  }
  return {env, remove};
}
