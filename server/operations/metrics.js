// Prometheus metrics at /metrics, for whoever holds METRICS_TOKEN. They name no person or event.
import fs from 'node:fs/promises';
import {Gauge, Histogram, Registry, collectDefaultMetrics} from 'prom-client';
import {Refusal} from '@exhibition/rules/errors';
import {sameSecret} from '../core/secrets.js';

const GAUGES = {
  sockets: [
    'Sockets connected to this node',
    ({realtime}) => realtime.io.sockets.sockets.size,
  ],
  mail_waiting: [
    'Mails not yet handed to the SMTP server',
    async ({db}) => {
      const {count} = await db
        .selectFrom('mails')
        .select(({fn}) => fn.countAll().as('count'))
        .where('state', '=', 'queued')
        .executeTakeFirst();
      return count;
    },
  ],
  disk_room_bytes: [
    'Free space in DATA_DIR above the floor at which uploads and recordings stop',
    async ({config}) => {
      const {bavail, bsize} = await fs.statfs(config.dataDir);
      return bavail * bsize - config.freeSpaceFloor;
    },
  ],
};

function measure(app, services) {
  const register = new Registry();
  collectDefaultMetrics({register});
  for (const [name, [help, read]] of Object.entries(GAUGES)) {
    register.registerMetric(
      new Gauge({
        name: `exhibition_${name}`,
        help,
        registers: [],
        // The rest matter most when the database is down.
        async collect() {
          this.set(await Promise.resolve(read(services)).catch(() => NaN));
        },
      }),
    );
  }
  const durations = new Histogram({
    name: 'exhibition_request_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [register],
  });
  app.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    durations.observe(
      {method, route: routeOptions.url ?? '', status: reply.statusCode},
      reply.elapsedTime / 1000,
    );
    done();
  });
  return register;
}

export function serveMetrics(app, services) {
  const token = services.config.metricsToken;
  const register = token && measure(app, services);
  app.get('/metrics', {schema: {hide: true}}, async (request, reply) => {
    if (!token) {
      throw new Refusal('not_found');
    }
    if (!sameSecret(request.headers.authorization ?? '', `Bearer ${token}`)) {
      throw new Refusal('invalid_token');
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
