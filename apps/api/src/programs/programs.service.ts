import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Page } from '@spotset/core';
import type { CatalogueQuery } from '@spotset/core/library';
import {
  programTopics,
  type NewProgram,
  type Program,
  type ProgramChange,
} from '@spotset/core/programs';
import { DataSource, In, IsNull, type EntityManager } from 'typeorm';
import { installBuiltIns, lockItem, pageByName, unknownReference } from '../library/catalogue.js';
import type { Actor } from '../platform/http/access.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { WorkoutSessionEntity } from '../training/workout-session.entity.js';
import { builtInPrograms } from './content/programs.js';
import { builtInSessions } from './content/sessions.js';
import { ProgramEntity } from './program.entity.js';

@Injectable()
export class ProgramsService implements OnModuleInit {
  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
  ) {}

  async onModuleInit(): Promise<void> {
    await installBuiltIns(this.database.manager, WorkoutSessionEntity, builtInSessions);
    await installBuiltIns(this.database.manager, ProgramEntity, builtInPrograms);
  }

  list(query: CatalogueQuery): Promise<Page<Program>> {
    return pageByName(this.database.manager, ProgramEntity, query);
  }

  add(actor: Actor, fields: NewProgram): Promise<Program> {
    return this.database.transaction((tx) =>
      this.save(tx, tx.create(ProgramEntity, { ...fields, createdBy: actor.id })),
    );
  }

  change(id: string, change: ProgramChange): Promise<Program> {
    return this.database.transaction(async (tx) =>
      this.save(tx, Object.assign(await lockItem(tx, ProgramEntity, id), change)),
    );
  }

  private async save(tx: EntityManager, program: ProgramEntity): Promise<Program> {
    const ids = [...new Set(program.sessionIds)];
    const ofClub = await tx.countBy(WorkoutSessionEntity, { id: In(ids), ownerId: IsNull() });
    if (ofClub < ids.length) throw unknownReference('sessionIds');
    await this.live.publish(tx, 'everyone', { topic: programTopics.changed });
    return tx.save(program);
  }
}
