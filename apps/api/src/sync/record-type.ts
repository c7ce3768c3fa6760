import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import type { Actor } from '../platform/http/access.js';

export type Writer = Pick<Actor, 'id' | 'role'>;

export interface RecordKey {
  id: string;
  ownerId: string;
}

/**
 * A kind of record that phones write offline. Sync settles who may write it and which write wins.
 * `save` and `remove` may throw a `Refusal`, which refuses that one change.
 */
export interface RecordType<Fields = unknown> {
  name: string;
  schema: z.ZodType<Fields>;
  /**
   * Whether the writer may write a record of someone else, whom a new record names as its `userId`.
   * Without this, nobody may.
   */
  mayWriteFor?(tx: EntityManager, writer: Writer, ownerId: string): Promise<boolean>;
  /** Inserts or replaces. */
  save(tx: EntityManager, key: RecordKey, record: Fields, writer: Writer): Promise<void>;
  /** The record may never have arrived. Without this, deletions are refused. */
  remove?(tx: EntityManager, key: RecordKey, writer: Writer): Promise<void>;
  /** The records as phones receive them, in any order. */
  load(manager: EntityManager, ids: string[]): Promise<(Fields & { id: string })[]>;
}

/** Each subject registers its own in `onModuleInit`. */
@Injectable()
export class RecordTypes {
  readonly byName = new Map<string, RecordType>();

  register<Fields>(type: RecordType<Fields>): void {
    this.byName.set(type.name, type);
  }
}
