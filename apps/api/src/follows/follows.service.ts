import { Injectable } from '@nestjs/common';
import type { Follow } from '@spotset/core/notices';
import { DataSource } from 'typeorm';
import { PersonalData } from '../accounts/personal-data.service.js';
import { ClassSeriesEntity } from '../classes/class-series.entity.js';
import { ClassTypeEntity } from '../classes/class-type.entity.js';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { found } from '../platform/errors/refusal.js';
import { FollowEntity } from './follow.entity.js';

type Followed = { classTypeId: string } | { seriesId: string };

const readRunning = statement<Follow>(`
  SELECT coalesce(s.id, t.id) AS id, t.name AS "className",
    CASE WHEN s.id IS NOT NULL THEN
      json_build_object('weekday', extract(isodow FROM s."startDate"), 'time', s.time)
    END AS weekly
  FROM follows f
  LEFT JOIN class_series s ON s.id = f."seriesId"
  JOIN class_types t ON t.id = coalesce(f."classTypeId", s."classTypeId")
  WHERE f."userId" = $1 AND NOT t.retired AND coalesce(s."endDate" >= $2, true)
  ORDER BY t.name, extract(isodow FROM s."startDate") NULLS FIRST, s.time`);

@Injectable()
export class FollowsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    personalData: PersonalData,
  ) {
    personalData.register('follows', { export: (manager, userId) => this.of(userId, manager) });
  }

  of(userId: string, manager = this.database.manager): Promise<Follow[]> {
    return readRunning(manager, userId, this.clock.today());
  }

  async follow(userId: string, followed: Followed): Promise<void> {
    const { manager } = this.database;
    found(
      'seriesId' in followed
        ? await manager.findOneBy(ClassSeriesEntity, { id: followed.seriesId })
        : await manager.findOneBy(ClassTypeEntity, { id: followed.classTypeId, retired: false }),
    );
    const follow = { userId, ...followed };
    await manager
      .createQueryBuilder()
      .insert()
      .into(FollowEntity)
      .values(follow)
      .orIgnore()
      .execute();
  }

  async unfollow(userId: string, followed: Followed): Promise<void> {
    await this.database.manager.delete(FollowEntity, { userId, ...followed });
  }
}
