import { ModulesContainer } from '@nestjs/core';
import { expect, test } from 'vitest';
import { loadDemoClub } from '../../dev/demo/load-demo-club.js';
import { demoLogins } from '../../dev/demo/logins.js';
import { openClub } from '../support/club.js';
import { junk, overlarge, spoiled } from './junk.js';
import { routesOf, sample, send } from './routes.js';

const club = await openClub();
await loadDemoClub(club.app);
const routes = await routesOf(club);

test('the route list leaves no route out, and who may call each is on record', async () => {
  const handlers = [...club.app.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.values()])
    .flatMap(({ metatype }) => Object.values(Object.getOwnPropertyDescriptors(metatype.prototype)))
    .filter(({ value }) => value && Reflect.hasMetadata('method', value));
  expect(routes).toHaveLength(handlers.length);

  const lines = routes.map(
    ({ name, roles }) => `${name.padEnd(52)}${roles?.toSorted().join(' ') ?? 'PUBLIC'}\n`,
  );
  await expect(lines.join('')).toMatchFileSnapshot('who-may-call.txt');
});

test('every route turns away those that it does not name', async () => {
  const people = [await club.member(), await club.coach(), await club.admin()];
  for (const route of routes.filter(({ roles }) => roles)) {
    expect.soft((await send(club, null, route)).status, route.name).toBe(401);
    for (const person of people.filter(({ role }) => !route.roles.includes(role))) {
      expect
        .soft((await send(club, person, route)).status, `${route.name} as ${person.role}`)
        .toBe(403);
    }
  }
});

test("no route lets a member or another's coach read or change a member's records", async () => {
  const [her] = await club.sql('SELECT * FROM users WHERE email = $1', demoLogins.member.email);
  const owned = await club.sql(`
    SELECT table_name AS "table", column_name AS "column" FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('userId', 'ownerId', 'referrerId') ORDER BY 1`);
  // The club's own jobs go on telling her things meanwhile.
  const tables = [
    { table: 'users', column: 'id' },
    ...owned.filter(({ table }) => !/notice|deliver/.test(table)),
  ];
  const herRows = () =>
    Promise.all(
      tables.map(({ table, column }) =>
        club.sql(`SELECT * FROM ${table} t WHERE "${column}" = $1 ORDER BY t::text`, her.id),
      ),
    );
  const before = await herRows();
  const herIds = [her.membershipId, ...before.flatMap((rows) => rows[0]?.id ?? [])].filter(
    (id) => id.length === 36,
  );
  expect(herIds.length).toBeGreaterThan(4);

  for (const route of routes) {
    for (const role of route.roles?.filter((role) => role !== 'admin') ?? []) {
      const stranger = await club[role]();
      for (const id of herIds) {
        const parts = { id, query: sample(route.query, id), body: sample(route.body, id) };
        const { status, text } = await send(club, stranger, route, parts);
        const shown = herIds.filter(
          (hers) => text.includes(hers) && (hers !== id || route.method === 'GET'),
        );
        // At the desk, any coach may check any member's card.
        if (route.name !== '/card-holders/{id} GET')
          expect.soft(shown, `${route.name} as ${role}`).toEqual([]);
        expect.soft(status, route.name).toBeLessThan(500);
        if (!route.path.includes('{') && !JSON.stringify([parts.query, parts.body]).includes(id))
          break;
      }
    }
  }
  expect(await herRows()).toEqual(before);
}, 180_000);

test('every route refuses a body that is too long or too deep', async () => {
  for (const route of routes.filter(({ body }) => body)) {
    for (const [fault, body] of Object.entries(overlarge)) {
      const { status, text } = await send(club, null, route, { body });
      expect
        .soft([status, JSON.parse(text).code], `${route.name} ${fault}`)
        .toEqual([413, 'too_large']);
    }
  }
});

/** A refusal names its code, and on a 422 the field. Those of a served page are pages. */
function isClearRefusal({ status, text }) {
  if (status < 400 || status >= 500) return false;
  if (text.startsWith('<!doctype html>')) return true;
  const { code, message, fields = {} } = JSON.parse(text);
  return Boolean(code && message) && (code !== 'invalid' || Object.keys(fields).length > 0);
}

test('every route answers bad input with a clear refusal, and never with a 500', async () => {
  const tables = await club.sql(`
    SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'id' AND data_type = 'uuid'`);
  const realIds = () =>
    club.sql(
      tables
        .map(({ name }) => `(SELECT id FROM ${name} ORDER BY ctid DESC LIMIT 1)`)
        .join(' UNION ALL '),
    );
  const failures = [];

  for (const route of routes.toSorted(
    (a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'),
  )) {
    const person = route.roles && (await club[route.roles.toSorted()[0]]());
    const valid = { query: sample(route.query), body: sample(route.body) };
    const attempt = async ({ wrong = false, ...parts }) => {
      const answer = await send(club, person, route, { ...valid, ...parts });
      // A sync judges each change on its own, and names the refused ones in its answer.
      const fine =
        answer.status < 400
          ? !wrong || answer.text.includes('"status":"refused"')
          : isClearRefusal(answer);
      if (!fine)
        failures.push(`${route.name} ${answer.status} ${JSON.stringify(parts).slice(0, 300)}`);
      return answer.status;
    };
    const attempts = [
      ...[...spoiled(route.query)].slice(junk.length).map(({ value }) => ({ query: value })),
      ...(route.body
        ? [...spoiled(route.body)].map(({ value, wrong }) => ({ body: value, wrong }))
        : [{}]),
    ];
    if (route.path.includes('{')) {
      attempts.push(
        ...junk.map((id) => ({
          id: String(id),
          wrong: route.path.includes('{id}') && String(id) !== '',
        })),
      );
      // With a record that exists, the junk gets as far as it can.
      for (const { id } of await realIds()) {
        if ((await attempt(Object.assign(valid, { id }))) !== 404) break;
      }
    }
    while (attempts.length > 0) await Promise.all(attempts.splice(0, 8).map(attempt));
  }
  expect(failures).toEqual([]);
}, 300_000);
