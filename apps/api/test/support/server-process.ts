import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Premises } from './premises.js';
import type { Order } from './server-entry.js';

const api = join(import.meta.dirname, '../..');

export interface ProcessOptions {
  /** Runs what `npm start` runs, which has the real clock and no push channel. Build it first. */
  release?: boolean;
  /** Serves the dev app, with the local push channel. */
  dev?: boolean;
  /** Loads the demo club. */
  demo?: boolean;
  port?: number;
}

type ServerProcess = Awaited<ReturnType<typeof launch>>;

async function launch(entry: string, execArgv: string[], environment: object) {
  const child = fork(join(api, entry), {
    cwd: api,
    execArgv,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const log = { text: '' };
  const exited = once(child, 'close');
  const unlessItEnds = (step: Promise<unknown>) =>
    Promise.race([
      step,
      exited.then(() => Promise.reject(new Error(`The server ended:\n${log.text}`))),
    ]);
  child.stderr.on('data', (text) => (log.text += text));
  await unlessItEnds(
    new Promise<void>((ready) =>
      child.stdout.on('data', (text) => (log.text += text).includes('Spotset listens') && ready()),
    ),
  );

  return {
    pid: child.pid,
    log,
    order(order: Order, details?: unknown) {
      child.send({ order, details });
      return unlessItEnds(once(child, 'message'));
    },
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}

const launchFromSources = () =>
  launch(
    'test/support/server-entry.ts',
    ['--conditions=spotset-source', '--import=@swc-node/register/esm-register'],
    { SWC_NODE_PROJECT: join(api, 'tsconfig.json') },
  );

/** Opens the club there, on the test's clock. Gives the way to let go of that clock. */
async function openIn(server: ServerProcess, premises: Premises, options: ProcessOptions) {
  const followClock = (frozenAt: number | null) => server.order('setClock', frozenAt);
  await followClock(premises.clock.frozenAt);
  await server.order('open', { ...options, environment: environmentOf(premises, options) });
  premises.clock.followers.add(followClock);
  return () => premises.clock.followers.delete(followClock);
}

const environmentOf = (premises: Premises, { port = premises.settings.port }: ProcessOptions) => ({
  ...premises.environment,
  PORT: String(port),
});

/** Starts one of the club's servers as a process of its own. */
export async function startServerProcess(premises: Premises, options: ProcessOptions = {}) {
  const environment = environmentOf(premises, options);
  const server = await (options.release
    ? launch('dist/main.js', [], environment)
    : launchFromSources());
  const leaveClock = options.release ? null : await openIn(server, premises, options);
  return {
    url: `http://127.0.0.1:${environment.PORT}`,
    pid: server.pid,
    output: () => server.log.text,
    stop(signal?: NodeJS.Signals) {
      leaveClock?.();
      return server.stop(signal);
    },
  };
}

const idle: ServerProcess[] = [];

/**
 * Starts a new server for the club in a process that an earlier club has left, if there is one:
 * loading the code is most of a start. The process ends with this one.
 */
export async function startReusedServer(
  premises: Premises,
  options: Omit<ProcessOptions, 'release'>,
) {
  const server = idle.pop() ?? (await launchFromSources());
  server.log.text = '';
  const leaveClock = await openIn(server, premises, options);
  return {
    output: () => server.log.text,
    async stop() {
      leaveClock();
      await server.order('close');
      idle.push(server);
    },
  };
}
