import { Injectable } from '@nestjs/common';
import { accountTopics } from '@spotset/core/accounts';
import { Any, IsNull, Not, type EntityManager } from 'typeorm';
import { statement } from '../../platform/database/statement.js';
import { found } from '../../platform/errors/refusal.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { OneTimeCodes } from '../auth/one-time-codes.service.js';
import { lockUsers } from '../lock-users.js';
import type { MembershipEntity } from '../membership.entity.js';

export type ListEntry = Pick<
  MembershipEntity,
  'memberNo' | 'email' | 'firstName' | 'lastName' | 'validUntil'
>;
export type ListedMember = ListEntry &
  Pick<MembershipEntity, 'id' | 'coachId'> & { userId: string | null };

export interface ListUpdate {
  before: ListedMember;
  after: ListedMember;
}

const LISTED = `
  SELECT m.id, m."memberNo", m.email, m."firstName", m."lastName", m."validUntil", m."coachId", u.id AS "userId"
  FROM memberships m LEFT JOIN users u ON u."membershipId" = m.id`;
const allListed = statement<ListedMember>(LISTED);
const listedWithId = statement<ListedMember>(`${LISTED} WHERE m.id = $1`);

const insertEntries = statement<{ id: string }>(`
  INSERT INTO memberships ("memberNo", email, "firstName", "lastName", "validUntil")
  SELECT "memberNo", email, "firstName", "lastName", "validUntil"
  FROM json_populate_recordset(NULL::memberships, $1) RETURNING id`);

/** Her first name and her address in the app are her own; her last name follows the list. */
const updateEntries = statement(`
  WITH updated AS (
    UPDATE memberships m SET ("memberNo", email, "firstName", "lastName", "validUntil", "coachId") =
      (e."memberNo", e.email, e."firstName", e."lastName", e."validUntil", e."coachId")
    FROM json_populate_recordset(NULL::memberships, $1) e WHERE m.id = e.id
    RETURNING m.id, m."lastName")
  UPDATE users u SET "lastName" = m."lastName" FROM updated m
  WHERE u."membershipId" = m.id AND u."lastName" <> m."lastName"`);

const unassignCoach = statement<{ id: string }>(`
  WITH left_alone AS (UPDATE memberships SET "coachId" = NULL WHERE "coachId" = $1 RETURNING id)
  SELECT u.id FROM users u JOIN left_alone m ON m.id = u."membershipId"`);

/** Writes the member list, one line or thousands. */
@Injectable()
export class MemberList {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly live: LiveEvents,
  ) {}

  /** Every transaction that changes the list starts here. They take turns, and the staff hear of it. */
  async open(tx: EntityManager): Promise<void> {
    await tx.query(`SELECT pg_advisory_xact_lock(hashtext('spotset member list'))`);
    await this.live.publish(
      tx,
      { roles: ['coach', 'admin'] },
      { topic: accountTopics.memberships },
    );
  }

  all(manager: EntityManager): Promise<ListedMember[]> {
    return allListed(manager);
  }

  async one(manager: EntityManager, id: string): Promise<ListedMember> {
    return found((await listedWithId(manager, id))[0]);
  }

  async add(tx: EntityManager, entries: ListEntry[]): Promise<string[]> {
    return (await insertEntries(tx, JSON.stringify(entries))).map(({ id }) => id);
  }

  async update(tx: EntityManager, updates: ListUpdate[]): Promise<void> {
    const userIds = updates.flatMap(({ after }) => after.userId ?? []);
    await lockUsers(tx, userIds);
    // A sign-up locks her code and then her line of the directory. The other order would deadlock.
    await this.voidCodesMailedToOldAddresses(tx, updates);
    await updateEntries(tx, JSON.stringify(updates.map(({ after }) => after)));
    await this.live.publish(tx, { userIds }, { topic: accountTopics.account });
  }

  async unassignCoach(tx: EntityManager, coachId: string): Promise<void> {
    await this.open(tx);
    const userIds = (await unassignCoach(tx, coachId)).map(({ id }) => id);
    await this.live.publish(tx, { userIds }, { topic: accountTopics.account });
  }

  private async voidCodesMailedToOldAddresses(
    tx: EntityManager,
    updates: ListUpdate[],
  ): Promise<void> {
    const moved = updates.filter(({ before, after }) => before.email !== after.email);
    if (moved.length === 0) return;
    await this.codes.voidFor(tx, {
      membershipId: Any(moved.map(({ after }) => after.id)),
      sentTo: Not(IsNull()),
    });
  }
}
