import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import envSchema from 'env-schema';
import {MB} from '@exhibition/rules/limits';

export const {version} = JSON.parse(
  fs.readFileSync(new URL('../package.json', import.meta.url)),
);

const text = (fallback, pattern) => ({
  type: 'string',
  default: fallback,
  ...(pattern && {pattern}),
});
const whole = (fallback, minimum, maximum = 1e9) => ({
  type: 'integer',
  default: fallback,
  minimum,
  maximum,
});
const oneOf = (...values) => ({...text(values[0]), enum: values});

const SETTINGS = {
  HOST: text('127.0.0.1', '^[\\w.:-]+$'),
  PORT: whole(3000, 1, 65535),
  MEDIA_HOST: text('', '^[\\w.:-]*$'),
  MEDIA_PUBLIC_IP: text('', '^[\\w.:-]*$'),
  MEDIA_PORTS: text('40000-40999', '^\\d{4,5}-\\d{4,5}$'),
  MEDIA_STREAMS: whole(0, 0),
  RTMP_PORT: whole(1935, 1, 65535),
  PUBLIC_URL: text('', '^(https?://[^/\\s?#]+/?)?$'),
  DATA_DIR: text('./data'),
  WEB_DIR: text(fileURLToPath(new URL('../dist', import.meta.url))),
  SAMPLE_SHOW: oneOf('on', 'off'),
  DATABASE_URL: text('', '^(postgres(ql)?://.+)?$'),
  REDIS_URL: text('', '^(rediss?://.+)?$'),
  MEDIAMTX_URL: text('', '^(https?://.+)?$'),
  TURN_URL: text('', '^(turns?:.+)?$'),
  TURN_SECRET: text(''),
  SMTP_URL: text('', '^(smtps?://.+)?$'),
  MAIL_FROM: text(''),
  TRUST_PROXY: text('', '^[\\da-fA-F.:/, ]*$'),
  CHAT_PER_MINUTE: whole(120, 1),
  REQUESTS_PER_MINUTE: whole(6000, 2000),
  UPLOAD_QUOTA_MB: whole(1024, 10),
  METRICS_TOKEN: text('', '^(\\S{16,})?$'),
  FREE_SPACE_FLOOR_MB: whole(1024, 0),
  LOG_LEVEL: oneOf('info', 'debug', 'warn', 'error', 'silent'),
};

function localAddress(host, port) {
  if (host === '0.0.0.0' || host === '::') {
    return `http://localhost:${port}`;
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

function requireAgreement(env) {
  const [first, last] = env.MEDIA_PORTS.split('-').map(Number);
  const problem = [
    env.REDIS_URL &&
      !env.DATABASE_URL &&
      'REDIS_URL needs DATABASE_URL: several nodes cannot share SQLite',
    Boolean(env.TURN_URL) !== Boolean(env.TURN_SECRET) &&
      'TURN_URL and TURN_SECRET must be set together',
    (first >= last || last > 65535) &&
      'MEDIA_PORTS must be a rising range of ports, such as 40000-40999',
  ].find(Boolean);
  if (problem) {
    throw new Error(problem);
  }
}

/** Reads the settings from `variables`. A wrong one throws an error that names it. */
export function readConfig(variables = process.env) {
  const env = envSchema({
    schema: {type: 'object', properties: SETTINGS},
    data: variables,
    env: false,
  });
  requireAgreement(env);
  const publicUrl = new URL(env.PUBLIC_URL || localAddress(env.HOST, env.PORT));
  return {
    host: env.HOST,
    port: env.PORT,
    mediaHost: env.MEDIA_HOST || env.HOST,
    mediaPublicIp: env.MEDIA_PUBLIC_IP || env.MEDIA_HOST || env.HOST,
    mediaPorts: env.MEDIA_PORTS.split('-').map(Number),
    mediaStreams: env.MEDIA_STREAMS,
    rtmpPort: env.RTMP_PORT,
    publicUrl: publicUrl.origin,
    isHttps: publicUrl.protocol === 'https:',
    dataDir: path.resolve(env.DATA_DIR),
    webDir: path.resolve(env.WEB_DIR),
    sampleShow: env.SAMPLE_SHOW === 'on',
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    mediamtxUrl: env.MEDIAMTX_URL,
    turnUrl: env.TURN_URL,
    turnSecret: env.TURN_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM || `exhibition@${publicUrl.hostname}`,
    trustProxy: env.TRUST_PROXY || false,
    chatPerMinute: env.CHAT_PER_MINUTE,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    uploadQuota: env.UPLOAD_QUOTA_MB * MB,
    metricsToken: env.METRICS_TOKEN,
    freeSpaceFloor: env.FREE_SPACE_FLOOR_MB * MB,
    logLevel: env.LOG_LEVEL,
  };
}
