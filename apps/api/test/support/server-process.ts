import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Premises } from './premises.js';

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

/** Starts one of the club's servers as a process of its own. */
export async function startServerProcess(premises: Premises, options: ProcessOptions = {}) {
  const { release = false, port = premises.settings.port } = options;
  const entry = join(api, release ? 'dist/main.js' : 'test/support/server-entry.ts');
  const child = fork(entry, [JSON.stringify({ ...options, frozenAt: premises.clock.frozenAt })], {
    cwd: api,
    execArgv: release
      ? []
      : ['--conditions=spotset-source', '--import=@swc-node/register/esm-register'],
    env: {
      ...process.env,
      ...premises.environment,
      PORT: String(port),
      SWC_NODE_PROJECT: join(api, 'tsconfig.json'),
    },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  const exited = once(child, 'exit');
  await new Promise<void>((ready, failed) => {
    child.stdout.on('data', (text) => (output += text).includes('Spotset listens') && ready());
    child.stderr.on('data', (text) => (output += text));
    void exited.then(() => failed(new Error(`The server did not start:\n${output}`)));
  });

  const followClock = (frozenAt: number | null) => {
    child.send({ frozenAt });
    return once(child, 'message');
  };
  if (!release) premises.clock.followers.add(followClock);

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      premises.clock.followers.delete(followClock);
      child.kill(signal);
      await exited;
    },
  };
}
