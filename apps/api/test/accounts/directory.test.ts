import { foldText } from '@spotset/core';
import { membershipSchema } from '@spotset/core/accounts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openClub } from '../support/club.js';

const club = await openClub({ now: '2027-02-28T23:30:00Z' });
const admin = await club.admin();
const add = (memberNo, firstName, lastName, email = null, validUntil = '2030-01-01') =>
  admin.post('/memberships', { memberNo, firstName, lastName, email, validUntil });

await add('00042', 'Maëlle', 'Maçon', 'maelle@test.example').expect(201);
await add('B-7', 'Jörg', 'Groß', 'jg@test.example', '2027-02-28').expect(201);
await add('9', 'Mary-Ann', "O'Hara", null, '2027-03-01').expect(201);
await club.member({ memberNo: '10', firstName: 'Ana', lastName: 'Ma' });

async function found(query: object) {
  const numbers = [];
  let cursor;
  do {
    const { items, next } = (
      await admin
        .get('/memberships')
        .query({ ...query, cursor })
        .expect(200)
    ).body;
    numbers.push(...items.map((item) => membershipSchema.strict().parse(item).memberNo));
    cursor = next;
  } while (cursor);
  return numbers;
}

test.each([
  ['', ['B-7', '10', '00042', '9']],
  ['ma', ['10', '00042', '9']],
  [' MAELLE ', ['00042']],
  ['maçon mae', ['00042']],
  ['gross, jö', ['B-7']],
  ['b-7', ['B-7']],
  ['42', ['00042']],
  ['000', ['00042']],
  ['o’hara', ['9']],
  ['ann', ['9']],
  ['jg@test.example', ['B-7']],
  ['mary maçon', []],
  ['%', []],
  ['-', []],
])('a search for "%s" finds each match once, page by page', async (q, numbers) => {
  expect(await found({ q, limit: 1 })).toEqual(numbers);
});

test('the filters go by the date at the club, where it is 1 March already', async () => {
  expect(await found({ filter: 'expired' })).toEqual(['B-7']);
  expect(await found({ filter: 'valid' })).toEqual(['10', '00042', '9']);
  expect(await found({ filter: 'claimed' })).toEqual(['10']);
  expect(await found({ filter: 'unclaimed', q: 'ma' })).toEqual(['00042', '9']);
});

test('a coach may search, but sees no address; a member may not', async () => {
  const coach = await club.coach();
  const [item] = (await coach.get('/members?q=maelle').expect(200)).body.items;
  expect(Object.keys(item)).toEqual([
    'id',
    'userId',
    'memberNo',
    'firstName',
    'lastName',
    'validUntil',
  ]);
  await coach.get('/memberships').expect(403);
  await (await club.member()).get('/members').expect(403);
});

test('a number is taken in any case, but leading zeros make another', async () => {
  expect((await add('b-7', 'Other', 'Person').expect(422)).body.fields.memberNo.code).toBe(
    'member_no_taken',
  );
  await add('42', 'Other', 'Person').expect(201);
});

test('the search follows a change of name and a removal', async () => {
  const { id } = (await add('77', 'Kim', 'Before')).body;
  await admin.patch(`/memberships/${id}`, { lastName: 'Wedded' }).expect(200);
  expect([await found({ q: 'before' }), await found({ q: 'kim' })]).toEqual([[], ['77']]);
  await admin.delete(`/memberships/${id}`).expect(204);
  expect(await club.sql('SELECT FROM directory_entries WHERE "membershipId" = $1', id)).toEqual([]);
});

test('the filters follow a renewal, a new name, a claim and a deleted account', async () => {
  const kim = await club.member({ memberNo: '78' });
  const path = `/memberships/${kim.membershipId}`;
  async function filters() {
    const fitting = [];
    for (const filter of ['valid', 'expired', 'claimed', 'unclaimed']) {
      const listed = (await found({ filter, limit: 2 })).filter((number) => number === '78');
      expect(await found({ filter, q: '78' })).toEqual(listed);
      if (listed.length > 0) fitting.push(filter);
    }
    return fitting;
  }

  expect(await filters()).toEqual(['valid', 'claimed']);
  await admin.patch(path, { lastName: 'Aa', validUntil: '2027-01-01' }).expect(200);
  expect(await filters()).toEqual(['expired', 'claimed']);
  expect((await found({}))[0]).toBe('78');
  await admin.delete(`${path}/account`).expect(204);
  await admin.patch(path, { validUntil: '2027-03-01' }).expect(200);
  expect(await filters()).toEqual(['valid', 'unclaimed']);
  await admin.delete(path).expect(204);
  expect(await club.sql('SELECT FROM directory_lines WHERE entry LIKE $1', '% 78 %')).toEqual([]);
});

test('names of the greatest length fit the index', async () => {
  const name = (from: number) =>
    Array.from({ length: 100 }, (_, index) => String.fromCodePoint(from + index * 37)).join('');
  await add(name(0x5000).slice(0, 40), name(0xac01), 'ﷺ'.repeat(100)).expect(201);
});

test('any member is found by the start of any of her names', async () => {
  const name = fc.string({ unit: fc.constantFrom(...'aAbéÉßñü'), minLength: 1, maxLength: 5 });
  let made = 0;
  await fc.assert(
    fc.asyncProperty(
      name,
      name,
      fc.integer({ min: 1, max: 5 }),
      async (firstName, lastName, typed) => {
        const memberNo = `P${(made += 1)}`;
        await add(memberNo, firstName, lastName).expect(201);
        const numbers = await found({
          q: `${foldText(firstName).slice(0, typed)} ${lastName.slice(0, typed)}`,
        });
        expect(numbers.filter((number) => number === memberNo)).toHaveLength(1);
      },
    ),
    { numRuns: 25 },
  );
});
