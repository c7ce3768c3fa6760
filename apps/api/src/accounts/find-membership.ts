import { accountFieldErrors, memberNoKey } from '@spotset/core/accounts';
import { Raw, type EntityManager } from 'typeorm';
import { Refusal } from '../platform/errors/refusal.js';
import { MembershipEntity } from './membership.entity.js';

export function findByNumber(
  manager: EntityManager,
  memberNo: string,
): Promise<MembershipEntity | null> {
  const key = memberNoKey(memberNo);
  return manager.findOneBy(MembershipEntity, {
    memberNo: Raw((column) => `upper(${column} COLLATE "C") = :key`, { key }),
  });
}

/** The membership whose number someone typed, or a 422 on that field. */
export async function typedMembership(
  manager: EntityManager,
  memberNo: string,
): Promise<MembershipEntity> {
  const membership = await findByNumber(manager, memberNo);
  if (!membership) throw Refusal.onField('memberNo', accountFieldErrors.member_no_unknown);
  return membership;
}
