/** A reason not to start that the operator can mend. It is shown without a stack. */
export class StartError extends Error {}

/** For a `catch`: says which setting led to a refusal by the system or the database. */
export function stopStart(sentence: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    if (!error.code) throw error;
    throw new StartError(`${sentence}: ${error.message || error.code}.`);
  };
}
