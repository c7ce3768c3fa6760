import { randomUUID } from 'node:crypto';
import { DAY, foldText, shiftDate } from '@spotset/core';
import { goals, type Role } from '@spotset/core/accounts';
import { hashPassword } from '../../src/accounts/auth/passwords.js';
import { MembershipEntity } from '../../src/accounts/membership.entity.js';
import { UserEntity } from '../../src/accounts/user.entity.js';
import type { Demo, DemoPeople } from './demo.js';
import { DEMO_PASSWORD, demoLogins, type DemoLogin } from './logins.js';

const women =
  'Amélie Sofia Lena Inès Priya Clara Yuki Marta Chloé Aisha Hanna Lucía Zoë Emma'.split(' ');
const men = 'Lucas Mateo Felix Omar Hugo Kenji Pablo Noah Théo Ravi Jan Malik Louis Erik'.split(
  ' ',
);
const surnames =
  'Martin García Schmidt Okafor Rossi Dubois Silva Novak Tanaka Benali Keller Ortega Petit Singh Lindqvist Costa Nguyen'.split(
    ' ',
  );
const CROWD = 196;

function named(firstName: string, lastName: string): DemoLogin {
  return { firstName, lastName, email: foldText(`${firstName}.${lastName}@demo.example`) };
}

/** For trying the sign-up: by a mailed code, and by a desk code. */
const withoutAccount = [
  { ...named('Lou', 'Aubert'), memberNo: '2001' },
  { ...named('Mia', 'Brandt'), memberNo: '2002' },
  { firstName: 'Paul', lastName: 'Arnaud', email: null, memberNo: '2003' },
];

export async function loadAccounts({ tx, clock, dice }: Omit<Demo, 'people'>): Promise<DemoPeople> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const createdAt = new Date(clock.now().getTime() - 365 * DAY);
  const memberships: MembershipEntity[] = [];

  const account = (
    role: Role,
    { memberNo, ...name }: DemoLogin,
    more: Partial<UserEntity> = {},
  ): UserEntity =>
    tx.create(UserEntity, {
      id: randomUUID(),
      role,
      passwordHash,
      createdAt,
      profileComplete: true,
      notificationConsent: true,
      ...name,
      ...more,
    });

  const coach = account('coach', demoLogins.coach);
  const admin = account('admin', demoLogins.admin);
  const otherCoaches = [named('Diego', 'Ferrer'), named('Sana', 'Mirza'), named('Tom', 'Becker')];
  const coaches = [coach, ...otherCoaches.map((name) => account('coach', name))];

  const member = (
    login: DemoLogin,
    daysLeft: number,
    coachId: string | null,
    more: Partial<UserEntity>,
  ): UserEntity => {
    const validUntil = shiftDate(clock.today(), daysLeft);
    const membership = tx.create(MembershipEntity, {
      id: randomUUID(),
      ...login,
      validUntil,
      coachId,
    });
    memberships.push(membership);
    return account('member', login, { membershipId: membership.id, ...more });
  };

  const withButtons = {
    member: member(demoLogins.member, 300, coach.id, {
      sex: 'female',
      birthYear: 1993,
      goal: 'build_muscle',
    }),
    secondMember: member(demoLogins.secondMember, 200, coach.id, {
      sex: 'male',
      birthYear: 1987,
      goal: 'lose_weight',
    }),
    newMember: member(demoLogins.newMember, 365, null, {
      profileComplete: false,
      notificationConsent: false,
      createdAt: clock.now(),
    }),
    expiredMember: member(demoLogins.expiredMember, -12, null, {
      sex: 'other',
      birthYear: 1998,
      goal: 'general_fitness',
    }),
  };
  const firstNames = [...women, ...men];
  const crowd = Array.from({ length: CROWD }, (_, index) => {
    const name = named(firstNames[index % firstNames.length]!, surnames[index % surnames.length]!);
    const coachId = index % 6 === 0 ? dice.pick(coaches).id : null;
    return member({ ...name, memberNo: String(1005 + index) }, dice.between(100, 400), coachId, {
      sex: women.includes(name.firstName) ? 'female' : 'male',
      birthYear: dice.between(1960, 2006),
      goal: dice.pick(goals),
    });
  });

  await tx.insert(UserEntity, [...coaches, admin]);
  await tx.insert(MembershipEntity, memberships);
  const validUntil = shiftDate(clock.today(), 365);
  await tx.insert(
    MembershipEntity,
    withoutAccount.map((entry) => ({ ...entry, validUntil })),
  );
  await tx.insert(UserEntity, [...Object.values(withButtons), ...crowd]);
  return { ...withButtons, coach, admin, coaches, crowd };
}
