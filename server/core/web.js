import fastifyStatic from '@fastify/static';
import {Refusal} from '@exhibition/rules/errors';

const isPage = ({method, url}) =>
  ['GET', 'HEAD'].includes(method) && !/^\/(api|assets)(\/|\?|$)/.test(url);

/** Serves the built web client, console and VR client. Any other page address is one of their screens. */
export async function serveWeb(app, webDir) {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  app.addHook('onSend', async (request, reply) => {
    if (!reply.hasHeader('cache-control')) {
      // Assets carry a hash in their name; the pages that name them must be checked each time.
      const forever =
        request.url.startsWith('/assets/') && reply.statusCode < 400;
      reply.header(
        'cache-control',
        forever ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    }
  });

  app.setNotFoundHandler((request, reply) => {
    if (!isPage(request)) {
      throw new Refusal('not_found');
    }
    const [, build] = /^\/(console|vr)(\/|\?|$)/.exec(request.url) ?? [];
    return reply.sendFile(build ? `${build}/index.html` : 'index.html');
  });
}
