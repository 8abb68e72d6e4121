// The real server for tests: in this process with a movable clock, or as a child process.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {apiClient} from './client.js';
import {scratchInstallation} from './scratch.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/**
 * `settings` are environment variables. The clock stands still until `advance(ms)`, and
 * timed jobs run only on `runJobs()`. `logs` holds every log line. A node of several is
 * given the installation and the `time` that they have `shared`.
 */
export async function startTestServer(
  settings = {},
  {shared, time = {now: Date.now()}} = {},
) {
  const [{buildApp}, {readConfig}, {createClock}] = await Promise.all(
    ['../app.js', '../config.js', '../core/clock.js'].map(file => import(file)),
  );
  const installation = await scratchInstallation(shared);
  const config = readConfig({
    ...installation.env,
    LOG_LEVEL: 'debug',
    ...settings,
  });
  const logs = [];
  const write = line => {
    logs.push(line);
    if (JSON.parse(line).level >= 50) {
      process.stderr.write(line);
    }
  };
  const app = await buildApp(config, {
    clock: createClock(() => time.now),
    logStream: {write},
  });
  const origin = await app.listen({host: config.host, port: 0});
  return {
    origin,
    app,
    logs,
    services: app.services,
    anonymous: apiClient(origin),
    now: () => time.now,
    advance: ms => (time.now += ms),
    runJobs: app.services.jobs.runDue,
    makeAdmin: app.services.accounts.makeAdmin,
    async close() {
      await app.close();
      await installation.remove();
    },
  };
}

function spawnServer(env, nodeOptions) {
  const child = spawn(process.execPath, [...nodeOptions, CLI, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const killWithParent = () => child.kill('SIGKILL');
  process.once('exit', killWithParent);
  exited.then(() => process.off('exit', killWithParent));
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', chunk => {
      output += chunk;
      // The greeting is printed in one piece once the server is ready.
      if (output.includes('admin you@example.com')) {
        resolve({child, exited, output});
      }
    });
    exited.then(([code]) =>
      reject(new Error(`the server ended with code ${code}`)),
    );
  });
}

/** `exhibition serve` on an empty installation, or a `shared` one. `output` is what it printed when it started. */
export async function launchServer(
  settings = {},
  {nodeOptions = [], shared} = {},
) {
  const installation = await scratchInstallation(shared);
  const env = {...process.env, ...installation.env, ...settings};
  const origin = `http://127.0.0.1:${env.PORT}`;
  let running;

  const server = {
    origin,
    env,
    anonymous: apiClient(origin),
    now: Date.now,
    cli: async (...args) =>
      (
        await promisify(execFile)(process.execPath, [CLI, ...args], {env})
      ).stdout.trim(),
    makeAdmin: async email =>
      (await server.cli('admin', email)).split('\n').at(-1),
    async start() {
      running = await spawnServer(env, nodeOptions);
      Object.assign(server, {output: running.output, pid: running.child.pid});
    },
    async stop(signal = 'SIGTERM') {
      running.child.kill(signal);
      await running.exited;
    },
    async restart(signal) {
      await server.stop(signal);
      await server.start();
    },
    async close() {
      await server.stop();
      await installation.remove();
    },
  };
  await server.start();
  return server;
}

/** The sample show's sign-ins in a server's `output`: `{organiser: {email, password}, …}`. */
export const sampleSignIns = output =>
  Object.fromEntries(
    [
      ...output.matchAll(/^ +(organiser|exhibitor|visitor) +(\S+) +(\S+)$/gm),
    ].map(([, role, email, password]) => [role, {email, password}]),
  );
