import { accountErrors } from '@spotset/core/accounts';
import { IsNull, type EntityManager } from 'typeorm';
import { Refusal } from '../../platform/errors/refusal.js';
import { UserEntity } from '../user.entity.js';

/**
 * Refuses if this person is the only admin who can sign in. Callers take turns, so two admins
 * cannot remove each other at once.
 */
export async function keepAnAdminBesides(tx: EntityManager, leavingId: string): Promise<void> {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('spotset admins'))`);
  const admins = await tx.findBy(UserEntity, {
    membershipId: IsNull(),
    role: 'admin',
    active: true,
    invited: false,
  });
  if (admins.length === 1 && admins[0]?.id === leavingId)
    throw new Refusal(accountErrors.last_admin);
}
