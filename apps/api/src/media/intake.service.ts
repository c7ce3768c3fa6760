import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY, type ErrorKind } from '@spotset/core';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Clock } from '../platform/clock.js';
import { Refusal } from '../platform/errors/refusal.js';
import { Jobs } from '../platform/jobs/jobs.service.js';
import { Settings } from '../platform/settings.js';
import { stopStart } from '../platform/start-error.js';
import { checkSize, type SizeLimit, type Upload } from './upload.js';

export interface IntakeRules {
  accepted: (SizeLimit & { types: readonly string[] })[];
  unsupported: ErrorKind;
}

interface TakenFile extends FileTypeResult {
  path: string;
  size: number;
}

const SIGNATURE_BYTES = 4100;

async function readHead(content: Readable): Promise<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of content.iterator({ destroyOnReturn: false })) {
    head = Buffer.concat([head, chunk as Buffer]);
    if (head.length >= SIGNATURE_BYTES) break;
  }
  return head;
}

/** Streams uploads to disk. A file's type is what its first bytes say, never its name. */
@Injectable()
export class Intake implements OnModuleInit {
  private readonly folder: string;

  constructor(
    settings: Settings,
    jobs: Jobs,
    private readonly clock: Clock,
  ) {
    this.folder = join(settings.mediaDir, '.incoming');
    jobs.repeat('remove-abandoned-uploads', '40 3 * * *', () => this.removeAbandoned());
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.folder, { recursive: true })
      .then(() => access(this.folder, constants.W_OK))
      .catch(stopStart('MEDIA_DIR cannot be written to'));
  }

  /** The file is deleted after `use`, unless that has moved it. */
  async take<Result>(
    { content, announcedBytes = 0 }: Upload,
    rules: IntakeRules,
    use: (file: TakenFile) => Promise<Result>,
  ): Promise<Result> {
    checkSize(
      announcedBytes,
      rules.accepted.reduce((a, b) => (a.maxMb >= b.maxMb ? a : b)),
    );
    const head = await readHead(content);
    const type = await fileTypeFromBuffer(head).catch(() => undefined);
    const limit = type && rules.accepted.find(({ types }) => types.includes(type.mime));
    if (!type || !limit) throw new Refusal(rules.unsupported);
    checkSize(announcedBytes, limit);

    let size = head.length;
    const counted = async function* (): AsyncGenerator<Buffer> {
      yield head;
      for await (const chunk of content as AsyncIterable<Buffer>) {
        checkSize((size += chunk.length), limit);
        yield chunk;
      }
    };
    const path = join(this.folder, `${this.clock.now().getTime()}-${randomUUID()}`);
    try {
      await writeFile(path, counted(), { flush: true });
      return await use({ ...type, path, size });
    } finally {
      await rm(path, { force: true });
    }
  }

  /** A server that is killed during an upload leaves its file behind. */
  async removeAbandoned(): Promise<void> {
    for (const name of await readdir(this.folder)) {
      const age = this.clock.now().getTime() - parseInt(name);
      if (age > DAY) await rm(join(this.folder, name), { force: true });
    }
  }
}
