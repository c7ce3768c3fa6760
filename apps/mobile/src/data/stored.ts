import type { z } from 'zod';
import { create } from 'zustand';
import { database, type Sql, type Tables } from './database';
import { report } from './report';

export const storedTables: Tables = {
  owner: 'stored',
  migrations: [
    `CREATE TABLE stored (
     accountId TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
     PRIMARY KEY (accountId, key))`,
  ],
};

/** A small value of the signed-in account, such as a preference or a draft. Reads never wait. */
export interface Stored<Value> {
  useValue: () => Value;
  get: () => Value;
  set: (value: Value) => void;
  clear: () => void;
  /** One of many values of this kind, such as the draft of one thread. */
  of: (id: string) => Stored<Value>;
}

/** Keeps a change from the moment it is made until SQLite has it. No value means cleared. */
export interface WriteAhead {
  note(accountId: string, key: string, value: string | undefined): void;
  drop(accountId: string, key: string): void;
  read(accountId: string): { key: string; value: string | undefined }[];
}

let writeAhead: WriteAhead | null = null;

export function setWriteAhead(given: WriteAhead | null): void {
  writeAhead = given;
}

interface StoredTexts {
  accountId: string | null;
  texts: Record<string, string | undefined>;
}

const useTexts = create<StoredTexts>(() => ({ accountId: null, texts: {} }));

export async function openStoredValues(accountId: string): Promise<() => void> {
  const rows = await database.all<{ key: string; value: string }>(
    'SELECT key, value FROM stored WHERE accountId = ?',
    [accountId],
  );
  const cutShort = writeAhead?.read(accountId) ?? [];
  for (const { key, value } of cutShort) save(accountId, key, value).catch(report);
  const texts = Object.fromEntries([...rows, ...cutShort].map(({ key, value }) => [key, value]));
  useTexts.setState({ accountId, texts });
  return () => useTexts.setState({ accountId: null, texts: {} });
}

const unsaved = new Map<string, string | undefined>();

/** Changes that come faster than SQLite takes them, as in typing, are written as their last. */
async function save(accountId: string, key: string, text: string | undefined): Promise<void> {
  const id = `${accountId} ${key}`;
  const hasTurn = unsaved.has(id);
  unsaved.set(id, text);
  if (hasTurn) return;
  const writeLatest = async (sql: Sql): Promise<void> => {
    const latest = unsaved.get(id);
    unsaved.delete(id);
    await (latest === undefined
      ? sql.run('DELETE FROM stored WHERE accountId = ? AND key = ?', [accountId, key])
      : sql.run('INSERT OR REPLACE INTO stored VALUES (?, ?, ?)', [accountId, key, latest]));
    if (!unsaved.has(id)) writeAhead?.drop(accountId, key);
  };
  await database.inTurn(writeLatest, { urgent: true });
}

function write(key: string, text: string | undefined): void {
  const { accountId, texts } = useTexts.getState();
  if (accountId === null || texts[key] === text) return;
  useTexts.setState({ texts: { ...texts, [key]: text } });
  save(accountId, key, text).catch(report);
  try {
    writeAhead?.note(accountId, key, text);
  } catch (error) {
    report(error);
  }
}

/** The schema also reads what earlier releases wrote. What it refuses gives the fallback. */
export function defineStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): Stored<Value> {
  const members = new Map<string, Stored<Value>>();
  let last: { text: string; value: Value } | undefined;

  function read({ texts }: StoredTexts): Value {
    const text = texts[key];
    if (text === undefined) return fallback;
    if (last?.text !== text) last = { text, value: schema.catch(fallback).parse(JSON.parse(text)) };
    return last.value;
  }

  return {
    useValue: function useValue() {
      return useTexts(read);
    },
    get: () => read(useTexts.getState()),
    set(value) {
      last = { text: JSON.stringify(value), value };
      write(key, last.text);
    },
    clear: () => write(key, undefined),
    of(id) {
      const member = members.get(id) ?? defineStored(`${key}/${id}`, schema, fallback);
      members.set(id, member);
      return member;
    },
  };
}
