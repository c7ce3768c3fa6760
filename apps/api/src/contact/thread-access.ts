import { commonErrors } from '@spotset/core';
import { contactErrors } from '@spotset/core/contact';
import type { EntityManager } from 'typeorm';
import { lockUsers } from '../accounts/lock-users.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { threadWithId, type ThreadRow } from './thread.queries.js';

const othersSince = statement(`
  SELECT FROM thread_messages known JOIN thread_messages later USING ("threadId")
  WHERE "threadId" = $1 AND known.id = $2 AND later."authorId" IS DISTINCT FROM $3
    AND (later.number, later."noteNumber") > (known.number, known."noteNumber") LIMIT 1`);

/** To anyone but its member and the admins, a thread does not exist. */
export async function findThread(tx: EntityManager, actor: Actor, id: string): Promise<ThreadRow> {
  const [thread] = await threadWithId(tx, id);
  if (thread && (actor.role === 'admin' || thread.userId === actor.id)) return thread;
  throw new Refusal(commonErrors.not_found);
}

/** One lock, the member's, puts changes to her threads, her hourly limit and her erasure in turn. */
export async function holdThread(tx: EntityManager, actor: Actor, id: string): Promise<ThreadRow> {
  await lockUsers(tx, [(await findThread(tx, actor, id)).userId]);
  return findThread(tx, actor, id);
}

/** For the desk only: a refusal would tell a member that there is a note. */
export async function checkNothingMissed(
  tx: EntityManager,
  actor: Actor,
  threadId: string,
  afterId: string | undefined,
): Promise<void> {
  if (actor.role !== 'admin' || !afterId) return;
  if ((await othersSince(tx, threadId, afterId, actor.id)).length > 0) {
    throw new Refusal(contactErrors.thread_moved_on);
  }
}
