import { Injectable } from '@nestjs/common';
import { MAX_PRIVATE_PICTURE_MB, mediaErrors, pictureTypes } from '@spotset/core/media';
import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { found } from '../platform/errors/refusal.js';
import { Intake, type IntakeRules } from './intake.service.js';
import { PrivatePictureEntity } from './private-picture.entity.js';
import { scalePicture, type Picture } from './scale-picture.js';
import type { Upload } from './upload.js';

const RULES: IntakeRules = {
  accepted: [
    { types: pictureTypes, maxMb: MAX_PRIVATE_PICTURE_MB, tooLarge: mediaErrors.picture_too_large },
  ],
  unsupported: mediaErrors.picture_unsupported,
};

/** Members' own photos. No route here serves them: the subject that keeps one says who may look. */
@Injectable()
export class PrivatePictures {
  constructor(private readonly intake: Intake) {}

  /** Slow, so call it before the transaction that keeps the picture. */
  prepare(upload: Upload): Promise<Picture> {
    return this.intake.take(upload, RULES, ({ path }) => scalePicture(path));
  }

  /** Gives its id. */
  async keep(
    tx: EntityManager,
    ownerId: string,
    { content, contentType }: Picture,
  ): Promise<string> {
    const id = randomUUID();
    await tx.insert(PrivatePictureEntity, { id, ownerId, content, contentType });
    return id;
  }

  async read(tx: EntityManager, id: string): Promise<PrivatePictureEntity> {
    return found(await tx.findOneBy(PrivatePictureEntity, { id }));
  }
}
