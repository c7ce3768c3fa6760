import { Injectable } from '@nestjs/common';
import { DAY } from '@spotset/core';
import { contactErrors, type ThreadPhoto } from '@spotset/core/contact';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUsers } from '../../accounts/lock-users.js';
import { PrivatePictureEntity } from '../../media/private-picture.entity.js';
import { PrivatePictures } from '../../media/private-pictures.service.js';
import type { Upload } from '../../media/upload.js';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { found, Refusal } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { Jobs } from '../../platform/jobs/jobs.service.js';
import { checkHourlyLimit, OLDEST_THAT_COUNTS } from '../hourly-limit.js';
import { MessageEntity } from '../message.entity.js';
import { PhotoEntity } from './photo.entity.js';

const UNSENT_KEPT_FOR = 7 * DAY;

const visiblePhoto = statement<{ id: string }>(`
  SELECT p.id FROM thread_photos p
    LEFT JOIN thread_messages m ON m."photoId" = p.id LEFT JOIN threads t ON t.id = m."threadId"
  WHERE p.id = $1 AND CASE WHEN m.id IS NULL THEN p."uploaderId" = $2
    ELSE $3::boolean OR (t."userId" = $2 AND m."noteNumber" = 0) END`);

const removeUnsent = statement(`
  DELETE FROM private_pictures WHERE id IN (
    SELECT id FROM thread_photos p
    WHERE at < $1 AND NOT EXISTS (SELECT FROM thread_messages WHERE "photoId" = p.id))`);

/** A photo is its uploader's alone until she sends it. Then those who may read the message see it. */
@Injectable()
export class ThreadPhotos {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly pictures: PrivatePictures,
    jobs: Jobs,
  ) {
    jobs.repeat('remove-unsent-photos', '50 3 * * *', () => this.removeUnsent());
  }

  async upload(actor: Actor, upload: Upload): Promise<ThreadPhoto> {
    await this.checkRate(this.database.manager, actor);
    const picture = await this.pictures.prepare(upload);
    return this.database.transaction(async (tx) => {
      await lockUsers(tx, [actor.id]);
      await this.checkRate(tx, actor);
      const id = await this.pictures.keep(tx, actor.id, picture);
      const photo = { id, width: picture.width, height: picture.height };
      await tx.insert(PhotoEntity, { ...photo, uploaderId: actor.id, at: this.clock.now() });
      return photo;
    });
  }

  async read(actor: Actor, id: string): Promise<PrivatePictureEntity> {
    const { manager } = this.database;
    found((await visiblePhoto(manager, id, actor.id, actor.role === 'admin'))[0]);
    return this.pictures.read(manager, id);
  }

  /** Whoever sent it, from now on it is erased with the account of the thread's member. */
  async handOver(tx: EntityManager, actor: Actor, id: string, memberId: string): Promise<void> {
    const own = await tx.existsBy(PhotoEntity, { id, uploaderId: actor.id });
    if (!own || (await tx.existsBy(MessageEntity, { photoId: id }))) {
      throw new Refusal(contactErrors.photo_gone);
    }
    await tx.update(PrivatePictureEntity, { id }, { ownerId: memberId });
  }

  async removeUnsent(): Promise<void> {
    await removeUnsent(
      this.database.manager,
      new Date(this.clock.now().getTime() - UNSENT_KEPT_FOR),
    );
  }

  private async checkRate(tx: EntityManager, { id, role }: Actor): Promise<void> {
    if (role !== 'member') return;
    const oldest = await tx.find(PhotoEntity, { where: { uploaderId: id }, ...OLDEST_THAT_COUNTS });
    checkHourlyLimit(oldest, this.clock.now(), contactErrors.too_many_photos);
  }
}
