import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { commonErrors } from '@spotset/core';
import { Refusal } from './errors/refusal.js';

type Outcome<Result> = { result: Result } | Pick<Refusal, 'status' | 'body'>;

async function runThread<Result>(entry: URL, maxHeapMb: number, input: unknown): Promise<Result> {
  const thread = new Worker(entry, {
    workerData: input,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb, maxYoungGenerationSizeMb: 4 },
  });
  const [outcome] = (await once(thread, 'message')
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(commonErrors.too_large) : error;
    })
    .finally(() => thread.terminate())) as [Outcome<Result>];
  if ('result' in outcome) return outcome.result;
  throw new Refusal({ ...outcome.body, status: outcome.status }, outcome.body);
}

/**
 * For work that would stall other callers. Each call runs `entry` on a new thread, one call at a
 * time, and is refused as too large if it needs more memory than it may have.
 */
export function onOwnThread<Input, Result>(
  entry: URL,
  maxHeapMb: number,
): (input: Input) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  return (input) => {
    const run = previous.then(() => runThread<Result>(entry, maxHeapMb, input));
    previous = Promise.allSettled([run]).then(() => undefined);
    return run;
  };
}

/** All that such an entry does. Input and result cross as copies of plain data. */
export async function answerFromThread<Input, Result>(
  work: (input: Input) => Promise<Result>,
): Promise<void> {
  try {
    parentPort?.postMessage({ result: await work(workerData as Input) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort?.postMessage({ status: error.status, body: error.body });
  }
}
