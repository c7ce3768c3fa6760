import { Injectable } from '@nestjs/common';
import { idSchema, type Page } from '@spotset/core';
import {
  plannedSession,
  programErrors,
  programTopics,
  type Enrolment,
  type EnrolmentQuery,
  type NewEnrolment,
} from '@spotset/core/programs';
import { DataSource, type EntityManager } from 'typeorm';
import { checkActsFor } from '../accounts/act-for.js';
import { PersonalData } from '../accounts/personal-data.service.js';
import { UserEntity } from '../accounts/user.entity.js';
import { NoticesService } from '../notices/notices.service.js';
import { Clock } from '../platform/clock.js';
import { readCursor, toPage } from '../platform/database/paging.js';
import { found, Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { EnrolmentEntity } from './enrolment.entity.js';
import { enrolmentsOf } from './enrolments.queries.js';
import { ProgramEntity } from './program.entity.js';

@Injectable()
export class EnrolmentsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly notices: NoticesService,
    personalData: PersonalData,
  ) {
    personalData.register('enrolments', { export: enrolmentsOf });
  }

  async list(
    actor: Actor,
    { userId = actor.id, cursor, limit }: EnrolmentQuery,
  ): Promise<Page<Enrolment>> {
    const { manager } = this.database;
    await checkActsFor(manager, actor, userId);
    const afterId = readCursor(cursor, idSchema);
    const rows = await enrolmentsOf(manager, userId, { afterId, limit: limit + 1 });
    return toPage(rows, limit, ({ id }) => id);
  }

  /** Ends the program that she follows. Starting the one that she is in the middle of changes nothing. */
  enrol(actor: Actor, { programId, userId = actor.id }: NewEnrolment): Promise<Enrolment> {
    return this.database.transaction(async (tx) => {
      await checkActsFor(tx, actor, userId);
      found(
        await tx.findOne(UserEntity, {
          where: { id: userId },
          lock: { mode: 'for_no_key_update' },
        }),
      );
      const program = found(await tx.findOneBy(ProgramEntity, { id: programId }));
      const followed = await this.followedBy(tx, userId);
      if (followed?.programId === programId && plannedSession(program, followed.currentIndex))
        return followed;
      if (program.archived) throw new Refusal(programErrors.program_archived);

      const assignedBy = userId === actor.id ? null : actor.id;
      await tx.update(EnrolmentEntity, { userId, active: true }, { active: false });
      await tx.insert(EnrolmentEntity, {
        userId,
        programId,
        assignedBy,
        startedAt: this.clock.today(),
      });
      if (assignedBy) await this.tellAssigned(tx, userId, program, assignedBy);
      await this.live.publish(tx, { userIds: [userId] }, { topic: programTopics.enrolment });
      return found(await this.followedBy(tx, userId));
    });
  }

  leave(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { userId } = found(await tx.findOneBy(EnrolmentEntity, { id }));
      await checkActsFor(tx, actor, userId);
      await tx.update(EnrolmentEntity, id, { active: false });
      await this.live.publish(tx, { userIds: [userId] }, { topic: programTopics.enrolment });
    });
  }

  private async followedBy(tx: EntityManager, userId: string): Promise<Enrolment | undefined> {
    return (await enrolmentsOf(tx, userId, { limit: 1 })).find(({ active }) => active);
  }

  private async tellAssigned(
    tx: EntityManager,
    userId: string,
    program: ProgramEntity,
    coachId: string,
  ): Promise<void> {
    const coach = await tx.findOneByOrFail(UserEntity, { id: coachId });
    await this.notices.tell(tx, [userId], {
      type: 'program_assigned',
      programId: program.id,
      programName: program.name,
      coachName: coach.firstName,
    });
  }
}
