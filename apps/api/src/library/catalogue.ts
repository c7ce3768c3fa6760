import { idSchema, textSchema, type Page } from '@spotset/core';
import type { CatalogueQuery } from '@spotset/core/library';
import { Column, PrimaryGeneratedColumn, type EntityManager, type EntityTarget } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging.js';
import { found, Refusal } from '../platform/errors/refusal.js';

/**
 * An exercise, a machine or a program. None is ever deleted, only archived: a phone without a
 * signal may be using it, and a deleted built-in one would come back at the next start.
 */
export abstract class CatalogueItemEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('boolean', { default: false })
  archived!: boolean;
}

const cursorSchema = z.object({ name: textSchema(200), id: idSchema });

export async function pageByName<Row extends CatalogueItemEntity>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  { cursor, limit, withArchived }: CatalogueQuery,
): Promise<Page<Row>> {
  const after = readCursor(cursor, cursorSchema);
  const query = manager
    .createQueryBuilder(entity, 'item')
    .orderBy('lower(item.name)')
    .addOrderBy('item.id')
    .limit(limit + 1);
  if (!withArchived) query.andWhere('NOT item.archived');
  if (after) query.andWhere('(lower(item.name), item.id) > (lower(:name), :id)', after);
  return toPage(await query.getMany(), limit, ({ name, id }) => ({ name, id }));
}

/** The record, held against other changes until the transaction ends; or a 404. */
export async function lockItem<Row extends CatalogueItemEntity>(
  tx: EntityManager,
  entity: EntityTarget<Row>,
  id: string,
): Promise<Row> {
  return found(
    await tx
      .createQueryBuilder(entity, 'item')
      .whereInIds(id)
      .setLock('for_no_key_update')
      .getOne(),
  );
}

export function unknownReference(field: string): Refusal {
  return Refusal.onField(field, {
    code: 'invalid_value',
    message: 'Names a record that the club does not have.',
  });
}

/** Adds the built-in rows that the table lacks. A row that is there, edited or not, is left alone. */
export async function installBuiltIns(
  manager: EntityManager,
  entity: EntityTarget<object>,
  rows: readonly object[],
): Promise<void> {
  const table = manager.dataSource.getMetadata(entity).tableName;
  const columns = Object.keys(rows[0] ?? {})
    .map((name) => `"${name}"`)
    .join();
  await manager.query(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}
