import { commonErrors } from '@spotset/core';
import type { EntityManager } from 'typeorm';
import { Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { UserEntity } from './user.entity.js';

type Caller = Pick<Actor, 'id' | 'role'>;

/** Admits the member herself, whoever is her coach at this moment, and admins. */
export async function mayActFor(
  manager: EntityManager,
  caller: Caller,
  userId: string,
): Promise<boolean> {
  if (caller.id === userId) return true;
  if (caller.role === 'admin') return manager.existsBy(UserEntity, { id: userId });
  return manager.existsBy(UserEntity, { id: userId, membership: { coachId: caller.id } });
}

/** Only an admin learns that there is no such account. */
export async function checkActsFor(
  manager: EntityManager,
  caller: Caller,
  userId: string,
): Promise<void> {
  if (await mayActFor(manager, caller, userId)) return;
  throw new Refusal(caller.role === 'admin' ? commonErrors.not_found : commonErrors.forbidden);
}
