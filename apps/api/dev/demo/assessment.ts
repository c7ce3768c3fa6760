import { randomUUID } from 'node:crypto';
import { shiftDate } from '@spotset/core';
import { metricRecordSchema, type Measurement } from '@spotset/core/assessment';
import { UserEntity } from '../../src/accounts/user.entity.js';
import { MetricRecords } from '../../src/assessment/metric-records.service.js';
import { SyncLedger } from '../../src/sync/ledger.service.js';
import type { Demo } from './demo.js';

const WEEKS_BETWEEN_CHECK_INS = 4;

const checkInNotes = [
  'First assessment. We start with three sessions a week.',
  'Good start. Sleep is the next thing to work on.',
  'Technique is solid now, so the loads can go up.',
  'On track. Same plan for the next four weeks.',
];

/** She weighs herself each week, and every fourth week her coach measures the rest. */
async function loadWeeks(demo: Demo, member: UserEntity, weeks: number): Promise<void> {
  const { app, tx, clock, dice, people } = demo;
  const records = app.get(MetricRecords);
  const isMale = member.sex === 'male';
  const slims = member.goal === 'lose_weight';
  const firstKg = (isMale ? 78 : 60) + (slims ? 12 : 0) + dice.between(0, 4);

  for (let week = 0; week <= weeks; week += 1) {
    const trend = (first: number, weekly: number): number =>
      Math.round((first + weekly * week) * 10 + dice.between(-2, 2)) / 10;
    const checkIn: Partial<Measurement> | false = week % WEEKS_BETWEEN_CHECK_INS === 0 && {
      bodyFatPct: trend(isMale ? 23 : 27, -0.2),
      waistCm: trend(firstKg + 10, slims ? -0.45 : -0.1),
      hipCm: trend(slims ? 106 : 96, slims ? -0.25 : 0.15),
      chestCm: trend(isMale ? 104 : 88, slims ? -0.15 : 0.1),
      armCm: trend(isMale ? 34 : 27, 0.1),
      thighCm: trend(isMale ? 59 : 54, slims ? -0.1 : 0.15),
      restingHr: Math.round(trend(72, -0.5)),
      note: checkInNotes[week / WEEKS_BETWEEN_CHECK_INS],
    };
    const record = metricRecordSchema.parse({
      date: shiftDate(clock.today(), (week - weeks) * 7 - 2),
      weightKg: trend(firstKg, slims ? -0.4 : 0.12),
      ...checkIn,
    });
    const key = { type: records.name, id: randomUUID(), ownerId: member.id };
    await app.get(SyncLedger).stamp(tx, key);
    await records.save(tx, key, record, checkIn ? people.coach : member);
  }
}

export async function loadAssessment(demo: Demo): Promise<void> {
  const { member, secondMember, coach, crowd } = demo.people;
  await loadWeeks(demo, member, 12);
  await loadWeeks(demo, secondMember, 9);

  const coached = await demo.tx.findBy(UserEntity, { membership: { coachId: coach.id } });
  for (const other of crowd.filter(({ id }) => coached.some((each) => each.id === id))) {
    await loadWeeks(demo, other, WEEKS_BETWEEN_CHECK_INS);
  }
}
