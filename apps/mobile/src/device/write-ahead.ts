import type { WriteAhead } from '../data/stored';

/** A phone has no reload, and closing its app takes far longer than a write to SQLite. */
export const writeAhead: WriteAhead | null = null;
