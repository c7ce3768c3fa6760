import { dateInZone, daysBetween, HOUR, MINUTE, shiftDate, weekdayOf } from '@spotset/core';
import { membershipCovers } from '@spotset/core/accounts';
import { bookingOpensAt, occurrenceOf, type ClassSession } from '@spotset/core/classes';
import { closureOn } from '@spotset/core/club';
import { In } from 'typeorm';
import { UserEntity } from '../../src/accounts/user.entity.js';
import { AttendanceHooks } from '../../src/classes/attendance-hooks.service.js';
import { lockScope } from '../../src/classes/change-scope.js';
import { ClassSeriesEntity } from '../../src/classes/class-series.entity.js';
import { ClassTypeEntity } from '../../src/classes/class-type.entity.js';
import { insertMissingWeeks, SeriesService } from '../../src/classes/series.service.js';
import { SessionCancellation } from '../../src/classes/session-cancellation.service.js';
import { SessionEditing } from '../../src/classes/session-editing.service.js';
import { idsOf, SELECT_SESSIONS } from '../../src/classes/session.queries.js';
import { ClosureEntity } from '../../src/club/closure.entity.js';
import { statement } from '../../src/platform/database/statement.js';
import { demoBookings, type DemoBooking, type Goers } from './classes-bookings.js';
import { demoClasses, demoSlots, type DemoClass, type DemoSlot } from './classes-plan.js';
import type { Demo } from './demo.js';
import { demoLogins } from './logins.js';
import { demoClip } from './media.js';

type Club = Omit<Demo, 'people'>;

const PAST_WEEKS = 13;
const slots = new Map<string | null, DemoSlot>(demoSlots.map((slot) => [slot.id, slot]));

const selectUntouched = statement<ClassSession>(`${SELECT_SESSIONS}
  WHERE s."seriesId" = ANY($1::uuid[]) AND s.status = 'scheduled' AND t."bookingRequired"
    AND NOT EXISTS (SELECT FROM bookings WHERE "sessionId" = s.id)
  ORDER BY s."startAt"`);

const COLUMNS = `"sessionId", "sessionStartAt", "userId", status, position, "joinedPosition",
  "createdAt", "promotedAt", "releaseCause"`;
const insertBookings = statement(`
  INSERT INTO bookings (${COLUMNS})
  SELECT ${COLUMNS} FROM json_populate_recordset(NULL::bookings, $1)`);

export async function loadClasses(demo: Demo): Promise<void> {
  const { tx, clock, people } = demo;
  const sundayBefore = shiftDate(clock.today(), -weekdayOf(clock.today()) - PAST_WEEKS * 7);

  for (const [name, plan] of Object.entries<DemoClass>(demoClasses)) {
    const { clip, room, capacity, coach, ...fields } = plan;
    const videoUrl = await demoClip(demo, clip);
    const classType = await tx.save(
      tx.create(ClassTypeEntity, { bookingRequired: true, ...fields, videoUrl }),
    );
    const series = demoSlots
      .filter((slot) => slot.name === name)
      .map(({ id, weekday, time }) => ({
        id,
        classTypeId: classType.id,
        startDate: shiftDate(sundayBefore, weekday),
        time,
        room,
        capacity,
        coachId: typeof coach === 'number' ? people.coaches[coach]!.id : null,
        coachName: typeof coach === 'number' ? '' : coach,
        bookingOpensHours: 72,
      }));
    await tx.insert(ClassSeriesEntity, series);
  }
  await catchUpClasses(demo);
}

/** Plays out what members did while the demo club was not running. Booked sessions stay as they are. */
export async function catchUpClasses(demo: Club): Promise<void> {
  await addMissingWeeks(demo);
  const untouched = await selectUntouched(demo.tx, idsOf(demoSlots));
  const opened = untouched.filter((session) => bookingOpensAt(session) <= demo.clock.now());
  await fill(demo, opened);
  await disturb(demo, opened);
}

async function addMissingWeeks({ app, tx, clock }: Club): Promise<void> {
  const closures = await tx.find(ClosureEntity);
  const past = (await tx.findBy(ClassSeriesEntity, { id: In(idsOf(demoSlots)) })).flatMap(
    (series) => {
      const weeks =
        Math.floor(daysBetween(series.startDate, series.endDate ?? clock.today()) / 7) + 1;
      return Array.from({ length: weeks }, (_, week) => ({
        id: series.id,
        ...occurrenceOf(series, week, clock.timeZone),
      }));
    },
  );
  await insertMissingWeeks(
    tx,
    JSON.stringify(past.filter(({ date }) => !closureOn(closures, date))),
  );
  await app.get(SeriesService).extendAll(tx);
}

async function fill({ app, tx, clock, dice }: Club, sessions: ClassSession[]): Promise<void> {
  const members = await tx.find(UserEntity, {
    where: { role: 'member' },
    relations: { membership: true },
    order: { email: 'ASC' },
  });
  const withButtons = Object.values(demoLogins).map(({ email }) => email);
  const goersOn = (date: string): Goers => {
    const valid = members.filter(({ membership }) =>
      membershipCovers(membership?.validUntil ?? null, date),
    );
    return {
      member: valid.find(({ email }) => email === demoLogins.member.email)?.id,
      secondMember: valid.find(({ email }) => email === demoLogins.secondMember.email)?.id,
      crowd: dice.shuffle(
        idsOf(
          valid.filter(
            ({ email }) => email.endsWith('@demo.example') && !withButtons.includes(email),
          ),
        ),
      ),
    };
  };

  const days: Record<string, Goers> = {};
  const all: DemoBooking[] = [];
  for (const session of sessions) {
    const date = dateInZone(session.startAt, clock.timeZone);
    const goers = (days[date] ??= goersOn(date));
    const bookings = demoBookings(session, slots.get(session.seriesId)!, goers, dice, clock.now());
    all.push(...bookings);
    for (const { userId, status } of bookings) {
      if (status !== 'attended' || ![goers.member, goers.secondMember].includes(userId)) continue;
      await app.get(AttendanceHooks).run(tx, { userId, session, attended: true });
    }
  }
  await insertBookings(tx, JSON.stringify(all));
}

/** Moves one coming class and cancels another, as an admin would. */
async function disturb({ app, tx, clock }: Club, sessions: ClassSession[]): Promise<void> {
  const now = clock.now();
  const coming = sessions.filter(
    ({ seriesId, startAt }) =>
      slots.get(seriesId)?.demand === 'some' && Date.parse(startAt) > now.getTime() + 20 * HOUR,
  );
  const [moved, cancelled] = [coming[0], coming[8]];
  if (!moved || !cancelled) return;

  const startAt = new Date(Date.parse(moved.startAt) + 15 * MINUTE).toISOString();
  await app.get(SessionEditing).edit(tx, await lockScope(tx, moved.id, 'one', now), { startAt });
  await app
    .get(SessionCancellation)
    .cancel(tx, await lockScope(tx, cancelled.id, 'one', now), 'The coach is unwell.');
}
