import type { EntityManager } from 'typeorm';
import type { Membership } from '../accounts/membership.entity.js';
import { User } from '../accounts/user.entity.js';
import { found } from '../platform/errors/refusal.js';

export async function findMember(
  tx: EntityManager,
  id: string,
): Promise<User & { membership: Membership }> {
  const [user] = await tx.find(User, { where: { id }, relations: { membership: true } });
  return { ...found(user), membership: found(user?.membership) };
}
