import { Injectable } from '@nestjs/common';
import { idSchema, shiftDate, textSchema, type Page, type PageQuery } from '@spotset/core';
import {
  classErrors,
  type ClassType,
  type ClassTypeChange,
  type NewClassType,
} from '@spotset/core/classes';
import { DataSource, MoreThan, Not, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../platform/clock.js';
import { readCursor, toPage } from '../platform/database/paging.js';
import { found, Refusal } from '../platform/errors/refusal.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassSeriesEntity } from './class-series.entity.js';
import { ClassSessionEntity } from './class-session.entity.js';
import { ClassTypeEntity } from './class-type.entity.js';

const cursorSchema = z.object({ name: textSchema(200), id: idSchema });

@Injectable()
export class ClassTypesService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly feed: ClassFeed,
  ) {}

  async list({ cursor, limit }: PageQuery): Promise<Page<ClassType>> {
    const after = readCursor(cursor, cursorSchema);
    const query = this.database.createQueryBuilder(ClassTypeEntity, 't').where({ retired: false });
    if (after) query.andWhere('(t.name, t.id) > (:name, :id)', after);
    const rows = await query
      .orderBy({ 't.name': 'ASC', 't.id': 'ASC' })
      .limit(limit + 1)
      .getMany();
    return toPage(rows, limit, ({ name, id }) => ({ name, id }));
  }

  async read(id: string): Promise<ClassType> {
    return found(await this.database.manager.findOneBy(ClassTypeEntity, { id }));
  }

  async create(fields: NewClassType): Promise<ClassType> {
    const { id } = await this.write((tx) => tx.save(tx.create(ClassTypeEntity, fields)));
    return { id, ...fields };
  }

  async change(id: string, change: ClassTypeChange): Promise<ClassType> {
    await this.write((tx) => tx.update(ClassTypeEntity, id, { id, ...change }));
    return this.read(id);
  }

  async retire(id: string): Promise<void> {
    await this.write(async (tx) => {
      found(
        await tx.findOne(ClassTypeEntity, { where: { id }, lock: { mode: 'for_no_key_update' } }),
      );
      const onTimetable = await tx.existsBy(ClassSessionEntity, {
        classTypeId: id,
        startAt: MoreThan(this.clock.now()),
        status: Not('cancelled'),
      });
      if (onTimetable) throw new Refusal(classErrors.class_type_in_use);
      await tx.update(ClassTypeEntity, id, { retired: true });
      await tx.update(
        ClassSeriesEntity,
        { classTypeId: id },
        { endDate: shiftDate(this.clock.today(), -1) },
      );
    });
  }

  private write<Result>(work: (tx: EntityManager) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (tx) => {
      await this.feed.timetableChanged(tx);
      return work(tx);
    });
  }
}
