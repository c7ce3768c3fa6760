import type { SignedIn } from '@spotset/core/accounts';
import { randomUUID } from 'node:crypto';

export function person(firstName: string, memberNo: string): SignedIn {
  return {
    accessToken: `${firstName}-access-0`,
    refreshToken: `${firstName}-refresh-0`,
    user: {
      id: randomUUID(),
      email: `${memberNo}@example.com`,
      role: 'member',
      memberNo,
      firstName,
      lastName: 'Test',
      sex: 'other',
      birthYear: 1990,
      goal: 'tone',
      language: 'en',
      notificationConsent: false,
      profileComplete: true,
      hasPassword: true,
      coachId: null,
      membershipValidUntil: '2099-01-01',
      clubTimeZone: 'Europe/Paris',
    },
  };
}
