import { Injectable } from '@nestjs/common';
import { DAY } from '@spotset/core';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { Jobs } from '../platform/jobs/jobs.service.js';
import { Settings } from '../platform/settings.js';
import { MediaFileEntity } from './media-file.entity.js';

/** Long enough for an older backup of the database to find its files. */
const KEPT_UNUSED = 30 * DAY;
/** A record holds on to an upload by a column with such a name. */
const ADDRESS_COLUMN = /Urls?$/;

/**
 * Removes uploads that no record uses. Files that the database does not list are left alone, so a
 * server that is started on the wrong database destroys nothing.
 */
@Injectable()
export class UnusedMedia {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.repeat('remove-unused-media', '50 3 * * *', () => this.remove());
  }

  async remove(): Promise<void> {
    const { manager } = this.database;
    const now = this.clock.now();
    await manager.query(
      `UPDATE media_files SET "usedAt" = $1 WHERE id::text IN (${this.usedIds()})`,
      [now],
    );
    const usedAt = LessThan(new Date(now.getTime() - KEPT_UNUSED));
    for (const { id, name } of await manager.findBy(MediaFileEntity, { usedAt })) {
      await rm(join(this.settings.mediaDir, name), { force: true });
      await manager.delete(MediaFileEntity, { id });
    }
  }

  private usedIds(): string {
    return this.database.entityMetadatas
      .flatMap(({ columns }) => columns)
      .filter(({ databaseName }) => ADDRESS_COLUMN.test(databaseName))
      .map(
        ({ databaseName, entityMetadata: { tableName } }) =>
          `SELECT (regexp_matches("${databaseName}"::text, '/media/([0-9a-f-]{36})', 'g'))[1]
           FROM "${tableName}"`,
      )
      .join(' UNION ');
  }
}
