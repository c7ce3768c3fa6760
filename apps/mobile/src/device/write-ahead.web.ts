import type { WriteAhead } from '../data/stored';

const nameOf = (accountId: string, key = ''): string => `spotset.unsaved.v1 ${accountId} ${key}`;

/** A reload ends SQLite's worker in mid-write, but localStorage takes a value at once. */
export const writeAhead: WriteAhead | null = {
  note: (accountId, key, text) => localStorage.setItem(nameOf(accountId, key), text ?? ''),
  drop: (accountId, key) => localStorage.removeItem(nameOf(accountId, key)),
  read(accountId) {
    const prefix = nameOf(accountId);
    return Object.keys(localStorage)
      .filter((name) => name.startsWith(prefix))
      .map((name) => ({
        key: name.slice(prefix.length),
        value: localStorage.getItem(name) || undefined,
      }));
  },
};
