import {ERROR_STATUS, Refusal, invalidField} from '@exhibition/rules/errors';
import {validate} from '@exhibition/rules/schema';
import {isId, policyOf} from './access.js';
import {toJsonSchema} from './replies.js';

/**
 * Declares a route, such as `route('GET /events/:eventId', {access, summary, reply}, handler)`.
 *
 * - `access` names a policy; `live` also demands a live event.
 * - `query` and `body` are input schemas. `upload` lists a multipart body's fields.
 * - `reply` is the schema of a JSON reply, `produces` the type of any other; neither gives 204.
 */
export function route(name, options, handler) {
  const [method, url] = name.split(' ');
  return {name, method, url, ...options, handler};
}

/** Gives the tidied value, or refuses with the problem of each bad field. */
export function validated(schema, input) {
  const {value, fields} = validate(schema, input);
  if (fields) {
    throw new Refusal('invalid', {fields});
  }
  return value;
}

const BINARY = {type: 'string', format: 'binary'};

function describe(
  {summary, live, query, body, upload, reply, produces},
  policy,
) {
  const json = reply && {200: toJsonSchema(reply)};
  const file = produces && {200: {content: {[produces]: {schema: BINARY}}}};
  const parts = upload?.map(field => [
    field,
    field === 'file' ? BINARY : {type: 'string'},
  ]);
  return {
    summary,
    description: `For ${policy.who}${live ? ', while the event is live' : ''}.`,
    security: policy.anonymous ? [] : [{bearer: []}],
    ...(query && {querystring: toJsonSchema(query)}),
    ...(body && {body: toJsonSchema(body)}),
    ...(upload && {
      consumes: ['multipart/form-data'],
      body: {type: 'object', properties: Object.fromEntries(parts)},
    }),
    response: {
      ...(json ?? file ?? {204: {type: 'null'}}),
      '4xx': {$ref: 'Refusal#'},
    },
  };
}

const REFUSAL = {
  $id: 'Refusal',
  type: 'object',
  properties: {error: {type: 'string', enum: Object.keys(ERROR_STATUS)}},
  additionalProperties: true,
};

const hasMalformedId = params =>
  Object.entries(params).some(
    ([key, value]) => /^id$|Id$/.test(key) && !isId(value),
  );

function addRoute(api, declaration, {sessions, access, limits}) {
  const {
    method,
    url,
    query,
    body,
    reply: replySchema,
    produces,
    handler,
  } = declaration;
  const policy = policyOf(declaration);
  const eventInBody = policy.inEvent && !url.includes(':eventId');

  const identify = ({params, headers}) =>
    policy.byReadToken && params.readToken
      ? sessions.byReadToken(params.readToken)
      : sessions.byAccessToken(
          /^Bearer (.+)$/i.exec(headers.authorization)?.[1],
        );

  api.route({
    method,
    url,
    config: {declaration},
    schema: describe(declaration, policy),
    ...declaration.fastify,

    // Runs before the body is read, so that a stranger's upload is never taken in.
    async onRequest(request) {
      if (!policy.anonymous) {
        const identity = await identify(request);
        // A hall's pictures and a stream's segments come by the thousand.
        if (!policy.byReadToken) {
          await limits.requests.spend(identity.userId);
        }
        request.caller = eventInBody
          ? identity
          : await access.authorise(declaration, identity, request.params);
      }
      if (hasMalformedId(request.params)) {
        throw new Refusal('not_found');
      }
    },

    async handler(request, reply) {
      if (eventInBody) {
        request.caller = await access.authorise(
          declaration,
          request.caller,
          request.body ?? {},
        );
      }
      if (query) {
        request.query = validated(query, {...request.query});
      }
      if (body) {
        request.body = validated(body, request.body);
      }
      reply.header('cache-control', 'no-store');
      const result = await handler(request, reply);
      return replySchema || produces ? result : reply.code(204).send();
    },
  });
}

const FASTIFY_REFUSALS = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'request_too_large',
  FST_REQ_FILE_TOO_LARGE: 'file_too_large',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'unsupported_type',
  FST_INVALID_MULTIPART_CONTENT_TYPE: 'unsupported_type',
};

/** What to tell the caller about any error. An unexpected one is logged and not described. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) {
    return error;
  }
  if (FASTIFY_REFUSALS[error.code]) {
    return new Refusal(FASTIFY_REFUSALS[error.code]);
  }
  if (error.statusCode < 500) {
    return invalidField('body', 'invalid');
  }
  log.error({err: error}, 'request failed');
  return new Refusal('server_error');
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error, request.log);
  if (refusal.code === 'rate_limited') {
    reply.header('retry-after', refusal.details.retryAfter);
  }
  return reply
    .code(ERROR_STATUS[refusal.code])
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(refusal.toJSON());
}

/** The Fastify plugin that serves `declarations`, and nothing undeclared. */
export async function serveRoutes(api, {declarations, services}) {
  api.decorateRequest('caller', null);
  api.addSchema(REFUSAL);
  // The JSON schemas only document input. yup decides, with the rules that the app shares.
  api.setValidatorCompiler(() => () => true);
  api.addHook('onRoute', ({url, config}) =>
    policyOf({name: url, ...config?.declaration}),
  );
  declarations.forEach(declaration => addRoute(api, declaration, services));
}
