import type { EntityManager } from 'typeorm';
import type { MembershipEntity } from '../accounts/membership.entity.js';
import { UserEntity } from '../accounts/user.entity.js';
import { found } from '../platform/errors/refusal.js';

export async function findMember(
  tx: EntityManager,
  id: string,
): Promise<UserEntity & { membership: MembershipEntity }> {
  const [user] = await tx.find(UserEntity, { where: { id }, relations: { membership: true } });
  return { ...found(user), membership: found(user?.membership) };
}
