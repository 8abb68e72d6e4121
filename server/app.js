import fs from 'node:fs/promises';
import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import fastifySwagger from '@fastify/swagger';
import Fastify, {LogController} from 'fastify';
import {MB} from '@exhibition/rules/limits';
import {version} from './config.js';
import {createClock} from './core/clock.js';
import {createCore} from './core/index.js';
import {logReply, loggerOptions} from './core/logging.js';
import {coreModules} from './core/modules.js';
import {record, text, yesNo} from './core/replies.js';
import {route, sendError, serveRoutes} from './core/routes.js';
import {securityHeaders} from './core/securityHeaders.js';
import {serveWeb} from './core/web.js';
import {serveMetrics} from './operations/metrics.js';

/** Each folder of `features/` exports `{name, createService, routes?, socketEvents?}`. */
async function loadFeatures() {
  const folder = new URL('./features/', import.meta.url);
  const entries = (await fs.readdir(folder, {recursive: true})).filter(entry =>
    /^\w+[\\/]index\.js$/.test(entry),
  );
  const modules = await Promise.all(
    entries.sort().map(entry => import(new URL(entry, folder))),
  );
  return modules.map(module => module.default);
}

const serverRoutes = (app, {db, clock, mail}) => [
  route(
    'GET /health',
    {
      access: 'public',
      summary: 'Check that the server is ready',
      reply: record({now: text, mail: yesNo}),
    },
    async () => {
      await db.selectFrom('jobs').select('name').limit(1).execute();
      return {now: clock.iso(), mail: mail.isConfigured};
    },
  ),
  route(
    'GET /openapi.json',
    {
      access: 'public',
      summary: 'Describe this API',
      produces: 'application/json',
    },
    (_, reply) =>
      reply.type('application/json').send(JSON.stringify(app.swagger())),
  ),
];

const openApi = {
  openapi: {
    openapi: '3.1.0',
    info: {title: 'Virtual Exhibition Platform', version},
    components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
  },
  refResolver: {buildLocalReference: schema => schema.$id},
};

const STOP_GRACE = 5000;

/** Running requests get a moment to finish. A kept-alive or silent connection holds nothing up. */
function endConnections(server) {
  const sweeper = setInterval(() => server.closeIdleConnections(), 100).unref();
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    STOP_GRACE,
  ).unref();
  server.once('close', () => [sweeper, deadline].forEach(clearTimeout));
}

/** Builds the whole server without listening. `app.services` holds the core and each feature. */
export async function buildApp(
  config,
  {clock = createClock(), logStream} = {},
) {
  const app = Fastify({
    logger: loggerOptions(config.logLevel, logStream),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: config.trustProxy,
    bodyLimit: MB,
    routerOptions: {maxParamLength: 200},
    frameworkErrors: sendError,
  });
  const services = await createCore({
    config,
    clock,
    log: app.log,
    isNode: true,
  });
  const modules = [...coreModules, ...(await loadFeatures())];
  for (const {name, createService} of modules) {
    services[name] = createService(services);
  }
  const declared = {
    routes: [
      ...serverRoutes(app, services),
      ...modules.flatMap(({routes}) => routes?.(services) ?? []),
    ],
    socketEvents: modules.flatMap(
      ({socketEvents}) => socketEvents?.(services) ?? [],
    ),
  };
  app.decorate('services', services);
  app.decorate('declared', declared);

  app.setErrorHandler(sendError);
  app.addHook('onResponse', logReply);
  const headers = securityHeaders(config);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  await app.register(fastifyCookie);
  await app.register(fastifyCompress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
  });
  await app.register(fastifyMultipart, {
    limits: {files: 1, fileSize: 10 * MB, fields: 20, fieldSize: 16 * 1024},
  });
  await app.register(fastifySwagger, openApi);
  serveMetrics(app, services);
  await serveWeb(app, config.webDir);
  await app.register(serveRoutes, {
    prefix: '/api',
    declarations: declared.routes,
    services,
  });
  services.realtime.serve(app.server, declared.socketEvents);

  app.addHook('preClose', async () => {
    services.mail.drain();
    services.realtime.close();
    endConnections(app.server);
  });
  app.addHook('onClose', async () => {
    await Promise.all(modules.map(({name}) => services[name].close?.()));
    await services.jobs.stop();
    await services.cluster.leave();
    services.mail.close();
    await services.db.destroy();
  });
  await services.cluster.join();
  return app;
}
