import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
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
  const ports = {
    PORT: String(await freePort()),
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
