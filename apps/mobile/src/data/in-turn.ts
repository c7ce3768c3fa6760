export interface TurnOptions {
  /** Goes ahead of all that waits and is not urgent. */
  urgent?: boolean;
}

export type InTurn = <Result>(
  work: () => Promise<Result>,
  options?: TurnOptions,
) => Promise<Result>;

/** Makes a queue: each piece of work starts when the one before it has ended, well or badly. */
export function takeTurns(): InTurn {
  const first: (() => Promise<void>)[] = [];
  const later: (() => Promise<void>)[] = [];
  let last: Promise<unknown> = Promise.resolve();
  return (work, { urgent = false } = {}) =>
    new Promise((resolve, reject) => {
      (urgent ? first : later).push(() => Promise.resolve().then(work).then(resolve, reject));
      last = last.then(() => (first.shift() ?? later.shift())?.());
    });
}
