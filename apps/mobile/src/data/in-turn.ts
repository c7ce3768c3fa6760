export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Makes a queue: each piece of work starts when the one before it has ended, well or badly. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
