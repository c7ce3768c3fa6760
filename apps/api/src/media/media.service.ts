import { Injectable } from '@nestjs/common';
import { commonErrors } from '@spotset/core';
import {
  MAX_MEDIA_MB,
  MAX_PICTURE_MB,
  mediaErrors,
  pictureTypes,
  videoTypes,
  type Media,
} from '@spotset/core/media';
import type { Response } from 'express';
import { randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { Refusal } from '../platform/errors/refusal.js';
import { Settings } from '../platform/settings.js';
import { eraseVideoLocation } from './erase-video-location.js';
import { Intake, type IntakeRules } from './intake.service.js';
import { MediaFileEntity } from './media-file.entity.js';
import { scalePicture } from './scale-picture.js';
import type { Upload } from './upload.js';

const RULES: IntakeRules = {
  accepted: [
    { types: videoTypes, maxMb: MAX_MEDIA_MB, tooLarge: mediaErrors.media_too_large },
    { types: pictureTypes, maxMb: MAX_PICTURE_MB, tooLarge: mediaErrors.picture_too_large },
  ],
  unsupported: mediaErrors.media_unsupported,
};

const EXTENSIONS = ['mp4', 'm4v', 'mov', 'webm', 'jpg', 'png', 'webp'];
const FILE_NAME = /^[\da-f-]{36}(\.\w{3,4})?$/;

/** The club's videos and pictures: files in `MEDIA_DIR`, named by a random id and never changed. */
@Injectable()
export class MediaService {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly intake: Intake,
  ) {}

  store(upload: Upload): Promise<Media> {
    return this.intake.take(upload, RULES, async ({ path, mime, ext, size }): Promise<Media> => {
      const id = randomUUID();
      const name = `${id}.${ext}`;
      const target = join(this.settings.mediaDir, name);
      const media = { id, url: `/media/${name}`, contentType: mime };
      await this.database.manager.insert(MediaFileEntity, { id, name, usedAt: this.clock.now() });
      if (videoTypes.includes(mime)) {
        await eraseVideoLocation(path, mime, size);
        await rename(path, target);
        return { ...media, kind: 'video', size };
      }
      const { content } = await scalePicture(path);
      await writeFile(target, content, { flush: true });
      return { ...media, kind: 'image', size: content.length };
    });
  }

  /** Streams the file, or the range of it that was asked for. The extension may be left out. */
  async send(name: string, response: Response): Promise<void> {
    if (!FILE_NAME.test(name)) throw new Refusal(commonErrors.not_found);
    const options = {
      root: this.settings.mediaDir,
      extensions: EXTENSIONS,
      maxAge: '1y',
      immutable: true,
    };
    const error = await new Promise<(NodeJS.ErrnoException & { status?: number }) | undefined>(
      (resolve) => response.sendFile(name, options, resolve),
    );
    // A player hangs up whenever it seeks.
    if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return;
    if (error.status === 416) return void response.status(416).end();
    throw error;
  }
}
