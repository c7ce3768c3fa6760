import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { memorySqlite } from '../support/memory-sqlite';
import { person } from './people';

const ana = person('Ana', '0001');
const ben = person('Ben', '0002');

/** A phone, as a function that starts the app on it with nothing in memory. */
async function newPhone(secret: string | null = null) {
  const driver = await memorySqlite();
  return async function launch() {
    vi.resetModules();
    const app = {
      ...(await import('../../src/data/database')),
      ...(await import('../../src/data/device-memory')),
      ...(await import('../../src/data/query-cache')),
      ...(await import('../../src/data/sign-in')),
      ...(await import('../../src/data/stored')),
    };
    app.setDatabase(await app.openDatabase(driver, [app.queryTables, app.storedTables]));
    await app.openDeviceMemory({
      get: async () => secret,
      set: async (_, value) => void (secret = value),
    });
    await app.resumeSignIn();
    return {
      ...app,
      driver,
      draft: app.defineStored('draft', z.string(), ''),
      written: () => app.database.run('SELECT 1'),
    };
  };
}

async function anasPhone() {
  const launch = await newPhone();
  const app = await launch();
  await app.beginSignIn(ana);
  await app.queryClient.fetchQuery({
    queryKey: ['bookings', { when: 'upcoming' }],
    queryFn: () => ['Yoga'],
  });
  app.draft.of('thread').set('My locker is broken');
  await app.written();
  return { launch, app };
}

describe('after a restart with no network', () => {
  it('she is signed in, with what she saw and typed', async () => {
    const app = await (await anasPhone()).launch();
    expect(app.currentUser()).toEqual(ana.user);
    expect(app.queryClient.getQueryState(['bookings', { when: 'upcoming' }])).toMatchObject({
      data: ['Yoga'],
      isInvalidated: true,
    });
    expect(app.draft.of('thread').get()).toBe('My locker is broken');
  });

  it('searches, removed queries and cleared drafts are gone', async () => {
    const { launch, app } = await anasPhone();
    await app.queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => [1], ...app.notKept });
    app.queryClient.removeQueries({ queryKey: ['bookings'] });
    app.draft.of('thread').clear();
    await app.written();

    const again = await launch();
    expect(again.queryClient.getQueriesData({})).toEqual([]);
    expect(again.draft.of('thread').get()).toBe('');
  });

  it('a sign-in that release 1.0 stored still opens', async () => {
    const stored =
      '{"signedIn":{"accessToken":"a","refreshToken":"r","user":{"id":"11111111-1111-4111-8111-111111111111","email":"ana@example.com","role":"member","memberNo":"0001","firstName":"Ana","lastName":"Test","sex":"other","birthYear":1990,"goal":"tone","language":"en","notificationConsent":false,"profileComplete":true,"hasPassword":true,"coachId":null,"membershipValidUntil":"2099-01-01","clubTimeZone":"Europe/Paris"}},"memberNo":"0001","language":null,"waitingLink":null}';
    const app = await (await newPhone(stored))();
    expect(app.currentUser()?.firstName).toBe('Ana');
  });

  it('a value of another shape gives the fallback', async () => {
    const app = await (await anasPhone()).launch();
    expect(app.defineStored('draft', z.number(), 7).of('thread').get()).toBe(7);
  });

  it.each(['{"signedIn":{"user":1}}', 'not json', 'null'])(
    'a stored sign-in of %s is none',
    async (secret) => {
      const app = await (await newPhone(secret))();
      expect(app.currentUser()).toBeNull();
    },
  );
});

it('writes her last keystroke first, then all waiting answers in one statement', async () => {
  const { app } = await anasPhone();
  const statements = vi.spyOn(app.driver, 'all');
  for (const week of [1, 2, 3]) app.queryClient.setQueryData(['week', week], ['Yoga']);
  for (const typed of ['H', 'He', 'Hey']) app.draft.set(typed);
  await app.written();

  expect(statements.mock.calls).toEqual([
    [expect.stringContaining('INTO stored'), [ana.user.id, 'draft', '"Hey"']],
    [expect.stringContaining('INTO queries'), [ana.user.id, expect.stringMatching(/(Yoga.*){3}/)]],
    ['SELECT 1', []],
  ]);
});

it.each([null, false, 0, '', '"é\\ 🏋\0', { kg: 62.5, none: null, list: [1e21] }])(
  'an answer of %j is the same after a restart',
  async (answer) => {
    const { launch, app } = await anasPhone();
    app.queryClient.setQueryData(['"é"', 1], answer, { updatedAt: 1799358304955 });
    await app.written();
    const { data, dataUpdatedAt } = (await launch()).queryClient.getQueryState(['"é"', 1]);
    expect([data, dataUpdatedAt]).toEqual([answer, 1799358304955]);
  },
);

describe('the next person on the phone', () => {
  it.each(['asked', 'expired', 'no sign-out'] as const)(
    'sees nothing of the last (%s)',
    async (how) => {
      const { launch, app } = await anasPhone();
      const after = vi.fn();
      app.signOutHooks.add({ after });
      if (how !== 'no sign-out') await app.endSignIn(how);
      await app.beginSignIn(ben);

      expect(after.mock.calls).toEqual([[ana.user.id, how === 'expired' ? 'expired' : 'asked']]);
      for (const his of [app, await launch()]) {
        expect(his.currentUser()).toEqual(ben.user);
        expect(his.queryClient.getQueriesData({})).toEqual([]);
        expect(his.draft.of('thread').get()).toBe('');
        expect(await his.database.all('SELECT * FROM queries')).toEqual([]);
      }
    },
  );
});

describe('when she leaves', () => {
  it('her tokens go, and her number and drafts wait for her', async () => {
    const { launch, app } = await anasPhone();
    await app.endSignIn('asked');

    const again = await launch();
    expect(again.recall()).toMatchObject({ signedIn: null, memberNo: '0001' });
    await again.beginSignIn(ana);
    expect(again.draft.of('thread').get()).toBe('My locker is broken');
  });

  it('deleting the account erases her rows and her number', async () => {
    const { app } = await anasPhone();
    await app.forgetAccount(ana.user.id);
    expect(await app.database.all('SELECT * FROM stored')).toEqual([]);
    expect(app.recall()).toMatchObject({ signedIn: null, memberNo: '' });
  });

  it('an erasure that is cut short keeps the token with which to hear of it again', async () => {
    const { launch, app } = await anasPhone();
    await new Promise((closed) => {
      app.signOutHooks.add({ after: () => new Promise(closed) });
      void app.forgetAccount(ana.user.id);
    });
    expect((await launch()).currentSignIn()).toEqual(ana);
  });

  it('news of her deletion leaves the next person signed in, with his drafts', async () => {
    const { app } = await anasPhone();
    await app.beginSignIn(ben);
    app.draft.set('Hello');
    await app.forgetAccount(ana.user.id);
    expect(await app.database.all('SELECT accountId FROM stored')).toEqual([
      { accountId: ben.user.id },
    ]);
    expect([app.currentSignIn(), app.recall().signedIn]).toEqual([ben, ben]);
  });

  it('a feature that fails to clean up stops no other', async () => {
    const { app } = await anasPhone();
    const logged = vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    app.signOutHooks.add({ after: () => Promise.reject(new Error('broken')) });
    await app.endSignIn('asked');
    expect(app.queryClient.getQueriesData({})).toEqual([]);
    expect(logged).toHaveBeenCalledOnce();
  });
});
