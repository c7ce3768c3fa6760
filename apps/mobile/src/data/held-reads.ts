let held: Promise<void> | undefined;

/**
 * Keeps reads from leaving until the function that it returns is called. Sending them, and drawing
 * their answers, would hold up screens that the phone can already draw. Writes are never held.
 */
export function holdReads(): () => void {
  let release = (): void => undefined;
  const own = (held = new Promise<void>((resolve) => (release = resolve)));
  return () => {
    if (held === own) held = undefined;
    release();
  };
}

/** What a read waits for, if anything. */
export function heldReads(): Promise<void> | undefined {
  return held;
}
