import { randomUUID } from 'node:crypto';
import { IMPORT_MAX_BYTES, importReportSchema } from '@spotset/core/accounts';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { book, makeSession } from '../classes/fixtures.js';
import { openClub } from '../support/club.js';
import { csv, members, savedForms } from './member-lists.js';

const club = await openClub({ now: '2027-03-01T10:00:00Z' });
const admin = await club.admin();

const upload = (content: string | Buffer, query = {}) =>
  admin
    .post('/memberships/import')
    .query(query)
    .attach('file', Buffer.from(content), 'members.csv');
const imported = async (content: string | Buffer, query = {}) =>
  importReportSchema.parse((await upload(content, query).expect(200)).body);
const wholeList = () => club.sql('SELECT xmin, * FROM memberships ORDER BY "memberNo"');
const statusOf = async ({ id }) =>
  (await club.sql('SELECT status FROM bookings WHERE id = $1', id))[0].status;

/** Ana holds today's class and tomorrow's only place, for which Bea queues, and queues herself after that. */
async function anaWithPlaces() {
  const [ana, bea] = await club.members(2);
  const [today, tomorrow, later] = await Promise.all(
    [4, 24, 48].map((inHours) =>
      makeSession(club, admin, { inHours, capacity: 1, name: `In ${inHours} h` }),
    ),
  );
  const kept = await book(ana, today);
  const lost = await book(ana, tomorrow);
  const waiting = await book(bea, tomorrow);
  await book(bea, later);
  const queued = await book(ana, later);
  return { ana, statuses: () => Promise.all([kept, lost, queued, waiting].map(statusOf)) };
}
const untouched = ['booked', 'booked', 'waitlisted', 'waitlisted'];
const released = ['booked', 'cancelled', 'cancelled', 'booked'];
const atStake = [
  { className: 'In 24 h', status: 'booked', startAt: '2027-03-02T10:00:00.000Z' },
  { className: 'In 48 h', status: 'waitlisted' },
];

describe('one membership', () => {
  test('ending it releases its later bookings and queue places, as its preview said', async () => {
    const { ana, statuses } = await anaWithPlaces();
    const path = `/memberships/${ana.membershipId}`;
    expect(
      (await admin.get(`${path}/releases?validUntil=2027-03-01`).expect(200)).body.items,
    ).toMatchObject(atStake);
    expect(await statuses()).toEqual(untouched);

    await admin.patch(path, { validUntil: '2027-03-01' }).expect(200);
    expect(await statuses()).toEqual(released);
  });

  test('a booking made while it is being ended does not outlive it', async () => {
    const session = await makeSession(club, admin);
    const leaving = await club.members(10);
    await Promise.all(
      leaving.flatMap((member) => [
        admin
          .patch(`/memberships/${member.membershipId}`, { validUntil: '2027-02-28' })
          .expect(200),
        member.post(`/sessions/${session.id}/bookings`, {}),
      ]),
    );
    expect((await admin.get(`/sessions/${session.id}`)).body.bookedCount).toBe(0);
  });

  test('the desk corrects a sign-in address, and what was mailed to the old one dies', async () => {
    const { email, memberNo, membershipId } = await club.member();
    await club.anonymous.post('/auth/forgot', { email }).expect(202);
    const stray = { email, code: (await club.nextMail(email)).code, password: 'not her password' };

    const { body } = await admin
      .patch(`/memberships/${membershipId}`, { accountEmail: ' Right@Test.example' })
      .expect(200);
    expect(body).toMatchObject({ email, accountEmail: 'right@test.example' });
    await club.anonymous.post('/auth/reset', stray).expect(422);
    const her = { email: 'right@test.example', memberNo };
    await club.anonymous.post('/auth/magic', her).expect(202);
    const { code } = await club.nextMail(her.email);
    await club.anonymous.post('/auth/magic', { ...her, code }).expect(200);
  });

  test('a renewal and a coach reach her open app, and only staff can be her coach', async () => {
    const [ana, coach] = await Promise.all([
      club.member({ validUntil: '2020-01-01' }),
      club.coach(),
    ]);
    const path = `/memberships/${ana.membershipId}`;
    const live = await ana.live();
    expect(
      (await admin.patch(path, { coachId: ana.id }).expect(422)).body.fields.coachId.code,
    ).toBe('coach_unknown');

    const { body } = await admin
      .patch(path, { validUntil: '2030-01-01', coachId: coach.id })
      .expect(200);
    expect(body).toMatchObject({ email: ana.email, coachName: `Cleo ${coach.lastName}` });
    await expect.poll(() => live.events).toContainEqual({ topic: 'account' });
    expect((await ana.get('/me')).body).toMatchObject({
      membershipValidUntil: '2030-01-01',
      coachId: coach.id,
    });
    await admin.delete(path).expect(409);
  });
});

describe('the import', () => {
  test('a dry run changes nothing, and neither does the same list a second time', async () => {
    const before = await wholeList();
    const preview = await imported(savedForms['plain CSV'](), { dryRun: true });
    expect(preview).toMatchObject({
      applied: false,
      counts: { added: 3 },
      added: [{ row: 2, memberNo: '0071', name: 'Maëlle Maçon' }, {}, {}],
    });
    expect(await wholeList()).toEqual(before);

    expect(await imported(savedForms['plain CSV']())).toEqual({ ...preview, applied: true });
    const after = await wholeList();
    expect(after).toEqual(
      expect.arrayContaining(members.map((member) => expect.objectContaining(member))),
    );

    for (const save of Object.values(savedForms)) {
      expect((await imported(await save())).counts).toEqual({
        added: 0,
        changed: 0,
        unchanged: 3,
        refused: 0,
        released: 0,
      });
    }
    expect(await wholeList()).toEqual(after);
  });

  test("a later end date makes an expired member's card valid again", async () => {
    const eli = await club.member({ validUntil: '2027-01-31' });
    expect((await eli.get('/card').expect(200)).body.cardToken).toBeNull();
    const { changed } = await imported(`memberNo,validUntil\n${eli.memberNo},31/01/2028`);
    expect(changed[0].changes).toEqual([
      { field: 'validUntil', from: '2027-01-31', to: '2028-01-31' },
    ]);
    expect((await eli.get('/card')).body).toMatchObject({
      cardToken: expect.any(String),
      validUntil: '2028-01-31',
    });
  });

  test('another address for a claimed membership changes no sign-in and lets nobody claim it', async () => {
    const { email, memberNo, password } = await club.member();
    const other = { email: 'other@test.example', memberNo, password };
    await imported(`memberNo,email\n${memberNo},${other.email}`);

    const { post } = club.anonymous;
    await post('/auth/login', { email, memberNo, password }).expect(200);
    await post('/auth/login', other).expect(401);
    expect((await post('/auth/signup', other).expect(422)).body.fields.memberNo.code).toBe(
      'member_no_claimed',
    );
    await post('/auth/magic', other).expect(202);
    await post('/auth/forgot', other).expect(202);
    expect(await club.sql('SELECT * FROM one_time_codes')).toEqual([]);
  });

  test('a sign-up waits for an import that changes her address, which voids her code', async () => {
    const her = { memberNo: 'R1', email: 'old@test.example' };
    const list = (email: string, year: number) =>
      `memberNo,firstName,lastName,email,validUntil\nR1,Ria,Roy,${email},2030-01-01\nR2,Bo,Roy,,${year}-01-01`;
    await imported(list(her.email, 2030));
    await club.anonymous.post('/auth/signup', her);
    const { code } = await club.nextMail(her.email);

    // The import is held up at Bo's renewal, when it has already written Ria's line.
    const obstacle = new pg.Client(club.settings.databaseUrl);
    await obstacle.connect();
    onTestFinished(() => obstacle.end());
    await obstacle.query(
      `BEGIN; SELECT FROM directory_lines WHERE entry LIKE ' roy bo %' FOR UPDATE`,
    );
    const waiting = () =>
      club.sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
    const importing = upload(list('new@test.example', 2031)).then(({ status }) => status);
    await expect.poll(waiting).toHaveLength(1);
    const signingUp = club.anonymous
      .post('/auth/signup', { ...her, code })
      .then(({ status }) => status);
    await expect.poll(waiting).toHaveLength(2);
    await obstacle.query('ROLLBACK');

    expect(await Promise.all([importing, signingUp])).toEqual([200, 422]);
  });

  test('one bad row among 1,000 is named, and the admin chooses whether to import the rest', async () => {
    const rows = Array.from({ length: 1000 }, (_, index) => [
      `N${index}`,
      'Al',
      index === 615 ? '31/02/2030' : '25/02/2030',
    ]);
    const content = csv([['memberNo', 'firstName', 'validUntil'], ...rows]);
    const { length } = await wholeList();

    const { body } = await upload(content).expect(422);
    expect(body).toMatchObject({
      code: 'import_rows_refused',
      details: { refused: [{ row: 617, reason: 'invalid_date', value: '31/02/2030' }] },
    });
    expect(await wholeList()).toHaveLength(length);

    const live = await admin.live();
    const progressId = randomUUID();
    expect((await imported(content, { skipRefused: true, progressId })).counts).toMatchObject({
      added: 999,
      refused: 1,
    });
    expect(await wholeList()).toHaveLength(length + 999);
    await expect
      .poll(() => live.events)
      .toContainEqual({
        topic: 'import-progress',
        data: { progressId, step: 'saving', done: 999, total: 999 },
      });
  });

  test('the dry run shows what an earlier end date would release, and the import releases it', async () => {
    const { ana, statuses } = await anaWithPlaces();
    const content = `Pasnummer;Tot\n${ana.memberNo};01/03/2027`;
    expect((await upload(content).expect(422)).body.code).toBe('import_columns_unmatched');
    const columns = JSON.stringify({ memberNo: 0, validUntil: 1 });
    expect((await upload(content, { columns }).expect(422)).body.code).toBe('import_date_order');

    expect(
      (await imported(content, { columns, dateOrder: 'dmy', dryRun: true })).released,
    ).toMatchObject(atStake);
    expect(await statuses()).toEqual(untouched);
    expect((await imported(content, { columns, dateOrder: 'dmy' })).released).toMatchObject(
      atStake,
    );
    expect(await statuses()).toEqual(released);
  });

  test('no file, too large a file and a mistyped option are refused', async () => {
    expect((await admin.post('/memberships/import').expect(422)).body.fields.file.code).toBe(
      'required',
    );
    expect((await upload(Buffer.alloc(IMPORT_MAX_BYTES + 1, 'a')).expect(413)).body.code).toBe(
      'too_large',
    );
    await upload('memberNo\n1', { dryRun: 'ture' }).expect(422);
    await upload('memberNo\n1', { columns: '{' }).expect(422);
  });
});
