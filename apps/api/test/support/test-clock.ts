/** Follows the real time until it is set, then stands still. Await a change before relying on it. */
export class TestClock {
  frozenAt: number | null = null;
  /** The server processes that must hear of a change. */
  readonly followers = new Set<(frozenAt: number | null) => Promise<unknown>>();

  now() {
    return new Date(this.frozenAt ?? Date.now());
  }

  /** With null, it follows the real time again. */
  async set(instant: Date | string | number | null) {
    this.frozenAt = instant === null ? null : new Date(instant).getTime();
    await Promise.all([...this.followers].map((tell) => tell(this.frozenAt)));
  }

  advance(ms: number) {
    return this.set(this.now().getTime() + ms);
  }
}
