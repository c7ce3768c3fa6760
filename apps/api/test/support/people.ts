import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { AccessTokens } from '../../src/accounts/access-tokens.js';
import { caller } from './caller.js';
import { connectLive } from './live.js';

const PASSWORD = 'correct horse battery';
const passwordHash = hashSync(PASSWORD, { memoryCost: 64, timeCost: 1 });

export type Person = Awaited<ReturnType<ReturnType<typeof peopleOf>['member']>>;

/**
 * Makes signed-in people straight in the database. Any column of `users` may be given, and for a
 * member also `memberNo`, `validUntil` and `coachId`.
 */
export function peopleOf({ url, settings, clock, insert }) {
  const tokens = new AccessTokens(settings.jwtSecret);
  let made = 0;

  function person(facts) {
    const accessToken = () => tokens.sign(facts.signInId, clock.now());
    /** Her calls to one of the club's servers. */
    const at = (serverUrl: string) => ({
      ...caller(serverUrl, accessToken),
      live: () => connectLive(serverUrl, accessToken()),
    });
    return { ...facts, password: PASSWORD, accessToken, at, ...at(url) };
  }

  async function make(role: string, wishes: object[]) {
    const rows = wishes.map((wish) => {
      made += 1;
      const {
        memberNo = `T${made}`,
        validUntil = '2099-12-31',
        coachId = null,
        ...columns
      } = { ...wish };
      const name = {
        firstName: { member: 'Ana', coach: 'Cleo', admin: 'Ada' }[role],
        lastName: `Test${made}`,
      };
      const user = {
        id: randomUUID(),
        role,
        email: `${role}${made}@test.example`,
        ...name,
        passwordHash,
        language: 'en',
        profileComplete: true,
        notificationConsent: true,
        createdAt: clock.now(),
        ...(role === 'member' && {
          membershipId: randomUUID(),
          sex: 'female',
          birthYear: 1990,
          goal: 'general_fitness',
        }),
        ...columns,
      };
      const { membershipId: id, email, firstName, lastName } = user;
      const membership = id && { id, memberNo, email, firstName, lastName, validUntil, coachId };
      return { user, membership, signIn: { id: randomUUID(), userId: user.id } };
    });
    await insert(
      'memberships',
      rows.flatMap((row) => row.membership ?? []),
    );
    await insert(
      'users',
      rows.map((row) => row.user),
    );
    await insert(
      'sign_ins',
      rows.map((row) => row.signIn),
    );
    return rows.map(({ user, membership, signIn }) =>
      person({ ...membership, ...user, signInId: signIn.id }),
    );
  }

  const one =
    (role: string) =>
    async (wish = {}) =>
      (await make(role, [wish]))[0];
  return {
    member: one('member'),
    coach: one('coach'),
    admin: one('admin'),
    members: (count: number, wish = (_index: number) => ({})) =>
      make(
        'member',
        Array.from({ length: count }, (_, index) => wish(index)),
      ),
  };
}
