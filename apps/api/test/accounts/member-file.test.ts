import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { ImportPlan } from '../../src/workflows/membership-changes/member-file/import-plan.js';
import { readMemberFile } from '../../src/workflows/membership-changes/member-file/read-member-file.js';
import {
  findDateOrder,
  readDate,
} from '../../src/workflows/membership-changes/member-file/written-dates.js';
import { members, savedForms, workbook } from './member-lists.js';

const HEADINGS = 'memberNo,firstName,lastName,email,validUntil\n';
const onTheList = members.map((member) => ({
  ...member,
  id: member.memberNo,
  userId: null,
  coachId: null,
}));

async function planOf(content: string | Buffer, list = [], options = {}) {
  const file = await readMemberFile(Buffer.from(content), options);
  const plan = new ImportPlan(file, list);
  for (const row of file.rows) plan.take(row);
  return plan;
}
const refusalOf = (content: string | Buffer) => planOf(content).catch(({ body }) => body);

test.each(Object.entries(savedForms))('%s gives the same members', async (_, save) => {
  expect((await planOf(await save())).additions).toEqual(members);
  expect((await planOf(await save(), onTheList)).counts).toEqual({
    added: 0,
    changed: 0,
    unchanged: 3,
    refused: 0,
  });
});

test.each([
  ['00000', 42, '00042'],
  ['000', 12345, '12345'],
  ['"M-"0000', 42, 'M-0042'],
  ['000\\-000', 1042, '001-042'],
  ['#,##0.00', 1042, '1042'],
])('under the format %s, a workbook’s %i is the number %s', async (format, value, memberNo) => {
  const content = await workbook([['memberNo'], [{ value, format }]]);
  expect((await readMemberFile(content, {})).rows).toMatchObject([{ memberNo }]);
});

test('a missing member, a missing column and a blank cell change nothing', async () => {
  const { updates } = await planOf(
    'Number,Name,E-mail,End date\nk-9,Jörg Groß,,2032-01-01',
    onTheList,
  );
  expect(updates).toEqual([
    { before: onTheList[1], after: { ...onTheList[1], validUntil: '2032-01-01' } },
  ]);
});

test.each([
  [',Al,Bo,,2030-01-01', 'missing', 'memberNo'],
  ['5,,Bo,,2030-01-01', 'missing', 'firstName'],
  ['5,Al,Bo,,', 'missing', 'validUntil'],
  ['5,Al,Bo,al at home,2030-01-01', 'invalid_email', 'email'],
  ['5,Al,Bo,,31/02/2030', 'invalid_date', 'validUntil'],
  [`5,Al,${'o'.repeat(101)},,2030-01-01`, 'too_long', 'lastName'],
  ['1.23457E+11,Al,Bo,,2030-01-01', 'damaged_number', 'memberNo'],
  ['71,Maëlle,Maçon,,2030-01-01', 'lost_zeros', 'memberNo'],
  ['71,MAELLE,MACON,,2030-01-01', 'lost_zeros', 'memberNo'],
  ['5,Al,Bo, Jr.,,2030-01-01', 'extra_cells', null],
])('the row %s is refused as %s', async (line, reason, field) => {
  const { refused } = await planOf(`${HEADINGS}\n${line}`, onTheList);
  expect(refused).toMatchObject([{ row: 3, reason, field }]);
});

test.each([
  ['utf8', '\r\n'],
  ['utf-16', '\r'],
])('cells are read whole, wherever a long file in %s is cut into pieces', async (encoding, end) => {
  const lines = Array.from(
    { length: 9000 },
    (_, index) => `${index},"Ä""l\nf", "B,ö" ,,2030-01-01`,
  );
  const { rows } = await readMemberFile(iconv.encode(HEADINGS + lines.join(end), encoding), {});
  expect(rows.map(({ number, firstName, lastName }) => number + firstName + lastName)).toEqual(
    lines.map((_, index) => `${index + 2}Ä"l fB,ö`),
  );
});

test('a number that stands twice refuses both rows, each naming the other', async () => {
  const { refused, additions } = await planOf(
    `${HEADINGS}a1,Al,,,2030-01-01\n2,Bo,,,2030-01-01\nA1,Cy,,,2030-01-01`,
  );
  expect(refused).toMatchObject([
    { row: 2, otherRow: 4, reason: 'duplicate_number' },
    { row: 4, otherRow: 2, reason: 'duplicate_number' },
  ]);
  expect(additions).toMatchObject([{ memberNo: '2' }]);
});

test.each([
  ['unknown headings', 'Lidnummer;Voornaam;Tot\n', ['Lidnummer', 'Voornaam', 'Tot']],
  ['no headings', '', ['', '', '']],
])('a file with %s asks for the match, and loses no row', async (_, top, headings) => {
  const content = `${top}1;Al;2030-01-01\n2;Bo;2030-01-02`;
  expect(await refusalOf(content)).toMatchObject({
    code: 'import_columns_unmatched',
    details: { headings, examples: ['1', 'Al', '2030-01-01'] },
  });
  const { counts } = await planOf(content, [], {
    columns: { memberNo: 0, firstName: 1, validUntil: 2 },
  });
  expect(counts.added).toBe(2);
});

test.each([
  ['an empty file', () => '', 'import_empty'],
  ['headings alone', () => HEADINGS, 'import_empty'],
  [
    'an unclosed quote',
    () => `${HEADINGS}1,"Al,,,2030-01-01\n2,Bo,,,2030-01-01`,
    'import_broken_quotes',
  ],
  ['a packed file', () => gzipSync(HEADINGS), 'import_unreadable'],
  [
    'half a workbook',
    async () => (await workbook([['memberNo'], ['1']])).subarray(0, 900),
    'import_unreadable',
  ],
  ['endless commas', () => ','.repeat(100_000), 'import_unreadable'],
  ['endless empty lines', () => '\n'.repeat(2_000_000), 'too_large'],
  ['100,001 rows', () => HEADINGS + '1\n'.repeat(100_001), 'import_too_many_rows'],
  [
    'a workbook with a cell far out',
    () => workbook([[...Array(16_000).fill(null), 'x'], ...Array(1000).fill(['1'])]),
    'too_large',
  ],
])('%s is refused whole', async (_, make, code) => {
  expect(await refusalOf(await make())).toMatchObject({ code });
});

describe('dates', () => {
  test.each([
    ['2030/6/3', '2030-06-03'],
    ['20300603', '2030-06-03'],
    ['2030-06-03T00:00:00+02:00', '2030-06-03'],
    ['3-Jun-30', '2030-06-03'],
    ['1er août 2030', '2030-08-01'],
    ['3. März 2030', '2030-03-03'],
    ['47637', '2030-06-03'],
    ['3 jui 2030', null],
    ['June 2030', null],
    ['2030', null],
    ['never', null],
  ])('%s is %s', (written, date) => {
    expect([readDate(written, 'dmy'), readDate(written, 'mdy')]).toEqual([date, date]);
  });

  test('an order that no row settles is asked for', async () => {
    const content = `${HEADINGS}1,Al,,,05/05/2030\n2,Bo,,,03/06/2030`;
    expect(await refusalOf(content)).toMatchObject({
      code: 'import_date_order',
      details: { example: '03/06/2030' },
    });
    expect((await planOf(content, [], { dateOrder: 'mdy' })).additions[1].validUntil).toBe(
      '2030-03-06',
    );
  });

  test('so is one on which rows disagree', () => {
    expect(findDateOrder(['25/06/2030', '06/25/2030', '03/06/2030'])).toEqual({
      example: '03/06/2030',
    });
  });

  test('a column is read rightly or asked about, never misread', () => {
    const day = fc
      .date({ min: new Date('2000'), max: new Date('2099'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    fc.assert(
      fc.property(
        fc.array(day, { minLength: 1 }),
        fc.constantFrom('$3/$2/$1', '$2/$3/$1', '$3.$2.$1', '$2-$3-$1'),
        (dates, form) => {
          const written = dates.map((date) => date.replace(/(.+)-(.+)-(.+)/, form));
          const found = findDateOrder(written);
          if ('example' in found)
            expect(dates.every((date) => Number(date.slice(8)) <= 12)).toBe(true);
          else expect(written.map((date) => readDate(date, found.order ?? 'dmy'))).toEqual(dates);
        },
      ),
    );
  });
});
