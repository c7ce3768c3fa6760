import { MINUTE, SECOND } from '@spotset/core';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = MINUTE;

interface Attempts {
  /** Runs the work now or, if it is running, once more afterwards. */
  run: () => void;
  stop: () => void;
}

/** Runs one attempt at a time, and after a failure tries again, waiting longer each time. */
export function keepTrying(work: () => Promise<void>, onError: (error: unknown) => void): Attempts {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let running = false;
  let wanted = false;
  let stopped = false;

  async function attempt(): Promise<void> {
    clearTimeout(timer);
    running = true;
    wanted = false;
    try {
      await work();
      failures = 0;
    } catch (error) {
      onError(error);
      if (!stopped) timer = setTimeout(run, Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++));
    }
    running = false;
    if (wanted) run();
  }

  function run(): void {
    wanted = true;
    if (!running && !stopped) void attempt();
  }

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
