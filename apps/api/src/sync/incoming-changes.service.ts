import { Injectable } from '@nestjs/common';
import { commonErrors, fieldErrorsOf, idSchema } from '@spotset/core';
import {
  changeSchema,
  judgeChange,
  type Change,
  type ChangeResult,
  type ChangeStatus,
  type SentChange,
} from '@spotset/core/sync';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../platform/clock.js';
import { Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { SyncLedger } from './ledger.service.js';
import { RecordTypes, type RecordType } from './record-type.js';

const namedOwnerSchema = z
  .object({ userId: idSchema.nullish(), ownerId: idSchema.nullish() })
  .nullish()
  .transform((record) => record?.userId ?? record?.ownerId);

function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Refusal(commonErrors.invalid, { fields: fieldErrorsOf(error.issues) });
  return data;
}

@Injectable()
export class IncomingChanges {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly types: RecordTypes,
    private readonly ledger: SyncLedger,
  ) {}

  /** Each change has a transaction of its own, so that a refused one blocks no other. */
  async receive(actor: Actor, sent: SentChange): Promise<ChangeResult> {
    const name = { type: sent.type, id: sent.id };
    try {
      const change = checked(changeSchema, sent);
      const type = this.typeOf(change);
      const status = await this.database.transaction((tx) => this.apply(tx, actor, type, change));
      return { ...name, status };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...name, status: 'refused', error: error.body };
    }
  }

  private typeOf(change: Change): RecordType {
    const type = this.types.byName.get(change.type);
    if (type) return type;
    throw Refusal.onField('type', { code: 'invalid_value', message: 'No record has this type.' });
  }

  private async ownerOf(
    tx: EntityManager,
    actor: Actor,
    type: RecordType,
    change: Change,
  ): Promise<string> {
    const named = checked(namedOwnerSchema, change.record);
    const ownerId = (await this.ledger.find(tx, change))?.ownerId ?? named ?? actor.id;
    const mayWrite = ownerId === actor.id || (await type.mayWriteFor?.(tx, actor, ownerId));
    if (!mayWrite || (named && named !== ownerId)) throw new Refusal(commonErrors.forbidden);
    return ownerId;
  }

  private async apply(
    tx: EntityManager,
    actor: Actor,
    type: RecordType,
    change: Change,
  ): Promise<ChangeStatus> {
    const ownerId = await this.ownerOf(tx, actor, type, change);
    const key = { type: type.name, id: change.id, ownerId };

    await this.ledger.takeTurn(tx, ownerId);
    const standing = await this.ledger.find(tx, key);
    // Someone else may have sent the same new id at the same moment.
    if (standing && standing.ownerId !== ownerId) throw new Refusal(commonErrors.forbidden);
    const verdict = judgeChange(standing, change, this.clock.now());
    if (verdict.status !== 'applied') return verdict.status;
    if (!(await this.ledger.write(tx, key, verdict.version)))
      throw new Refusal(commonErrors.forbidden);

    if (!change.deleted) await type.save(tx, key, checked(type.schema, change.record), actor);
    else if (type.remove) await type.remove(tx, key, actor);
    else throw new Refusal(commonErrors.forbidden);
    return 'applied';
  }
}
