import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';

/**
 * The network between the phone and the server at `target`. `requests` lists what crossed it,
 * as `'GET /api/events'`.
 */
export async function startLink(target) {
  const {hostname: host, port} = new URL(target);
  const wires = new Set();
  const seenTokens = new Set();
  const expiredTokens = new Set();
  let faults = [];
  let isCut = false;

  function relay(request, response) {
    const {method, url: path, headers} = request;
    const line = `${method} ${path}`;
    link.requests.push(line);
    const fault = faults.find(each => each.line === line && each.times > 0);
    if (fault) {
      fault.times -= 1;
    }
    if (fault?.status) {
      response.writeHead(fault.status).end();
      return;
    }
    if (expiredTokens.has(headers.authorization)) {
      headers.authorization = 'Bearer expired';
    } else if (headers.authorization) {
      seenTokens.add(headers.authorization);
    }
    const onward = http.request(
      {host, port, method, path, headers, agent: false},
      async reply => {
        await fault?.until;
        if (fault?.loseReply) {
          reply.resume();
          response.destroy();
        } else {
          reply.pipe(response.writeHead(reply.statusCode, reply.headers));
        }
      },
    );
    request.pipe(onward).on('error', () => response.destroy());
  }

  function relayUpgrade({url, headers}, wire) {
    const onward = net.connect(port, host);
    const lines = Object.entries(headers).map(pair => pair.join(': '));
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    wire.pipe(onward).pipe(wire);
    onward.on('error', () => wire.destroy());
    wire.on('close', () => onward.destroy());
  }

  // It shares the app's thread, so after a stall its idle timer would close a connection
  // that the app has just used again.
  const proxy = http
    .createServer({keepAliveTimeout: 0}, relay)
    .on('upgrade', relayUpgrade);
  proxy.on('connection', wire => {
    wires.add(wire.on('error', () => {}).on('close', () => wires.delete(wire)));
    if (isCut) {
      wire.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    origin: `http://127.0.0.1:${proxy.address().port}`,
    requests: [],
    count: line => link.requests.filter(each => each === line).length,

    /** The next `times` such requests get `status`, or `loseReply`, or wait `until` a promise. */
    disturb: (line, fault) => faults.push({line, times: 1, ...fault}),

    /** The server refuses every access token used so far, as after their 15 minutes. */
    expireTokens: () => seenTokens.forEach(token => expiredTokens.add(token)),

    cut() {
      isCut = true;
      wires.forEach(wire => wire.destroy());
    },
    mend() {
      isCut = false;
    },
    reset() {
      link.mend();
      link.requests = [];
      faults = [];
    },
    async close() {
      link.cut();
      await once(proxy.close(), 'close');
    },
  };
  return link;
}
