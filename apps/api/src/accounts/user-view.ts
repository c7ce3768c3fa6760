import type { User } from '@spotset/core/accounts';
import type { EntityManager } from 'typeorm';
import { found } from '../platform/errors/refusal.js';
import { UserEntity } from './user.entity.js';

/** An account as its owner sees it. */
export async function viewUser(
  manager: EntityManager,
  id: string,
  clubTimeZone: string,
): Promise<User> {
  const [loaded] = await manager.find(UserEntity, {
    where: { id },
    relations: { membership: true },
  });
  const user = found(loaded);
  return {
    id,
    email: user.email,
    role: user.role,
    memberNo: user.membership?.memberNo ?? null,
    firstName: user.firstName,
    lastName: user.lastName,
    sex: user.sex,
    birthYear: user.birthYear,
    goal: user.goal,
    language: user.language,
    notificationConsent: user.notificationConsent,
    profileComplete: user.profileComplete,
    hasPassword: user.passwordHash !== null,
    coachId: user.membership?.coachId ?? null,
    membershipValidUntil: user.membership?.validUntil ?? null,
    clubTimeZone,
  };
}
