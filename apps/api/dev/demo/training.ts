import { randomUUID } from 'node:crypto';
import { instantInZone, shiftDate } from '@spotset/core';
import {
  exerciseNoteId,
  numberSets,
  sessionItemSchema,
  trainingRecordTypes,
  type SessionItem,
  type UnnumberedSet,
} from '@spotset/core/training';
import type { UserEntity } from '../../src/accounts/user.entity.js';
import { exerciseIdOf, type ExerciseKey } from '../../src/library/content/index.js';
import { SyncLedger } from '../../src/sync/ledger.service.js';
import { RecordTypes } from '../../src/sync/record-type.js';
import type { Demo } from './demo.js';

/** An exercise of a routine, with its weight in the first week and what every third week adds. */
type Lift = SessionItem & { firstKg: number; gainKg: number };

const WEEKS = 12;

function lift(
  key: ExerciseKey,
  firstKg: number,
  gainKg: number,
  target: Partial<SessionItem> = {},
): Lift {
  return {
    ...sessionItemSchema.parse({ exerciseId: exerciseIdOf(key), ...target }),
    firstKg,
    gainKg,
  };
}

const routines = [
  {
    name: 'Upper body',
    daysAgo: 5,
    lifts: [
      lift('bench-press', 32.5, 2.5, { restSec: 120 }),
      lift('assisted-pull-up', 35, -5, { reps: 8 }),
      lift('seated-dumbbell-shoulder-press', 7, 1),
      lift('dumbbell-curl', 6, 1, { reps: 12, restSec: 60, supersetWithNext: true }),
      lift('rope-pushdown', 12.5, 2.5, { reps: 12, restSec: 60 }),
    ],
  },
  {
    name: 'Legs and core',
    daysAgo: 2,
    lifts: [
      lift('back-squat', 45, 5, { sets: 4, reps: 6, restSec: 150 }),
      lift('romanian-deadlift', 40, 5, { reps: 8, restSec: 120 }),
      lift('leg-press', 80, 10, { reps: 12 }),
      lift('hanging-knee-raise', 0, 0, { reps: 12, restSec: 60 }),
      lift('plank', 0, 0, { sets: 2, durationSec: 45, restSec: 45 }),
    ],
  },
];

function setsOf(
  { dice }: Demo,
  { exerciseId, firstKg, gainKg, ...target }: Lift,
  week: number,
): UnnumberedSet[] {
  const weightKg = firstKg + gainKg * Math.floor(week / 3);
  const tiring = 2 - (week % 3);
  const working = Array.from({ length: target.sets }, (_, index) => ({
    exerciseId,
    weightKg,
    reps: target.durationSec ? null : target.reps - Math.min(index, dice.between(0, tiring)),
    durationSec: target.durationSec && target.durationSec + week - WEEKS + 1,
    warmUp: false,
  }));
  const warmUp = { exerciseId, weightKg: 20, reps: 10, durationSec: null, warmUp: true };
  return target.restSec >= 120 ? [warmUp, ...working] : working;
}

async function store(
  { app, tx }: Demo,
  owner: UserEntity,
  typeName: string,
  record: object,
  id: string = randomUUID(),
): Promise<string> {
  const type = app.get(RecordTypes).byName.get(typeName);
  const key = { type: typeName, id, ownerId: owner.id };
  await app.get(SyncLedger).stamp(tx, key);
  await type?.save(tx, key, type.schema.parse(record), owner);
  return id;
}

async function loadRoutines(demo: Demo, member: UserEntity, weeks: number): Promise<void> {
  const { clock, dice } = demo;
  for (const { name, daysAgo, lifts } of routines) {
    const refId = await store(demo, member, trainingRecordTypes.session, { name, items: lifts });
    for (let week = WEEKS - weeks; week < WEEKS; week++) {
      const day = shiftDate(clock.today(), 7 * (week + 1 - WEEKS) - daysAgo);
      await store(demo, member, trainingRecordTypes.history, {
        kind: 'workout',
        refId,
        title: name,
        date: instantInZone(day, `16:${dice.between(10, 40)}`, clock.timeZone).toISOString(),
        durationMin: dice.between(44, 58),
        sets: numberSets(lifts.flatMap((each) => setsOf(demo, each, week))),
        plan: lifts,
      });
    }
  }
}

export async function loadTraining(demo: Demo): Promise<void> {
  const { member, secondMember } = demo.people;
  await loadRoutines(demo, member, WEEKS);
  await loadRoutines(demo, secondMember, 3);

  const note = { exerciseId: exerciseIdOf('leg-press'), text: 'Seat on 4, feet high' };
  await store(
    demo,
    member,
    trainingRecordTypes.note,
    note,
    exerciseNoteId(member.id, note.exerciseId),
  );
}
