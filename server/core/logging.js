// Logs are JSON lines on stderr. They name a request by its route pattern and never hold
// its address, headers or body, since paths, queries and bodies can all carry tokens.

export const loggerOptions = (level, stream = process.stderr) => ({
  level,
  stream,
  serializers: {
    req: request => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    // Database and mail errors carry the offending values in further properties.
    err: ({name, code, message, stack}) => ({type: name, code, message, stack}),
  },
});

/** Writes and refusals are logged at `info`, successful reads at `debug`. */
export function logReply(request, reply, done) {
  const isQuiet =
    ['GET', 'HEAD'].includes(request.method) && reply.statusCode < 400;
  request.log[isQuiet ? 'debug' : 'info'](
    {
      req: request,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.userId,
    },
    'request',
  );
  done();
}
