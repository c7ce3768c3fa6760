import type { ErrorBody } from '@spotset/core';
import type { z } from 'zod';
import type { Sql } from '../database';

/** A record as it now stands on the phone, or null once it is gone. */
export interface RecordUpdate<Fields = unknown> {
  id: string;
  record: Fields | null;
}

/** A kind of record that is written on the phone first and sent later. */
export interface RecordType<Fields = unknown> {
  /** Its `type` in `POST /sync`. */
  name: string;
  /** Also reads what earlier releases stored. */
  schema: z.ZodType<Fields>;
  /** Lists come with the highest key first. */
  sortKey?(record: Fields): string;
  /** What the record belongs to. A list can be narrowed to it. */
  refId?(record: Fields): string | null;
  /** Keeps tables that are worked out from these records up to date, in the same transaction. */
  project?(tx: Sql, accountId: string, updates: RecordUpdate<Fields>[]): Promise<void>;
}

export type SyncState = 'synced' | 'pending' | 'refused';

export interface LocalRecord<Fields> {
  id: string;
  record: Fields;
  state: SyncState;
  /** Why the server refused it. */
  refusal: ErrorBody | null;
}

export const recordTypes = new Map<string, RecordType>();

/** The queue passes over any type that it has not been told of. */
export function addRecordTypes(types: readonly RecordType[]): void {
  for (const type of types) recordTypes.set(type.name, type);
}
