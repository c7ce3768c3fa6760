import { memberNoKey } from '@spotset/core/accounts';
import { IsNull, type EntityManager } from 'typeorm';
import { typedMembership } from '../find-membership.js';
import { UserEntity } from '../user.entity.js';

/** Families share addresses, so a member is her address and her number; staff are their address. */
export interface Identity {
  email: string;
  memberNo?: string;
}

/** What rate limits count by. It is the same whether or not the account exists. */
export function accountName({ email, memberNo }: Identity): string {
  return `${email} ${memberNoKey(memberNo ?? '')}`;
}

/** Her account, or her number if she is on the list under that address and has no account yet. */
export async function identify(
  manager: EntityManager,
  { email, memberNo }: Identity,
): Promise<{ user: UserEntity | null; numberToClaim?: string }> {
  if (!memberNo) {
    return { user: await manager.findOneBy(UserEntity, { email, membershipId: IsNull() }) };
  }
  const membership = await typedMembership(manager, memberNo);
  const owner = await manager.findOneBy(UserEntity, { membershipId: membership.id });
  return {
    user: owner?.email === email ? owner : null,
    numberToClaim: !owner && membership.email === email ? memberNo : undefined,
  };
}
