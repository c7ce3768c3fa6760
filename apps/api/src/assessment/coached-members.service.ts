import { Injectable } from '@nestjs/common';
import { idSchema, type Page, type PageQuery } from '@spotset/core';
import type { CoachedMember } from '@spotset/core/assessment';
import { DataSource } from 'typeorm';
import { checkActsFor } from '../accounts/act-for.js';
import { readCursor, toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import { found } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';

const MEMBERS = `
  SELECT m.id, u.id AS "userId", m."memberNo", m."firstName", m."lastName", m."validUntil",
    u.sex, u."birthYear", u.goal
  FROM memberships m LEFT JOIN users u ON u."membershipId" = m.id`;

const withAccount = statement<CoachedMember>(`${MEMBERS} WHERE u.id = $1`);
const assignedTo = statement<CoachedMember>(
  `${MEMBERS} WHERE m."coachId" = $1 AND ($2::uuid IS NULL OR m.id > $2) ORDER BY m.id LIMIT $3`,
);

@Injectable()
export class CoachedMembersService {
  constructor(private readonly database: DataSource) {}

  async list(actor: Actor, { cursor, limit }: PageQuery): Promise<Page<CoachedMember>> {
    const afterId = readCursor(cursor, idSchema);
    const rows = await assignedTo(this.database.manager, actor.id, afterId, limit + 1);
    return toPage(rows, limit, ({ id }) => id);
  }

  async one(actor: Actor, userId: string): Promise<CoachedMember> {
    await checkActsFor(this.database.manager, actor, userId);
    return found((await withAccount(this.database.manager, userId))[0]);
  }
}
