import { randomUUID } from 'node:crypto';
import { exerciseIdOf } from '../../src/library/content/index.js';

export const BENCH = exerciseIdOf('bench-press');

const DAY = 24 * 60 * 60 * 1000;

/** Sets of one exercise, each given as `[weightKg, reps]`. */
export const setsOf = (exerciseId: string, ...sets: number[][]) =>
  sets.map(([weightKg, reps], index) => ({ exerciseId, setNo: index + 1, weightKg, reps }));

export const change = (type: string, record: object, more = {}) => ({
  type,
  id: randomUUID() as string,
  updatedAt: new Date().toISOString(),
  record,
  ...more,
});

/** A workout of two days ago, in no more fields than the API demands. */
export const workout = (record = {}, more = {}) =>
  change(
    'history',
    {
      kind: 'workout',
      title: 'Push day',
      date: new Date(Date.now() - 2 * DAY).toISOString(),
      durationMin: 45,
      sets: setsOf(BENCH, [40, 10], [40, 10], [40, 10]),
      ...record,
    },
    more,
  );

export const deletion = ({ type, id }) => ({
  type,
  id,
  updatedAt: new Date().toISOString(),
  deleted: true,
});

export async function sync(person, changes: object[] = [], cursor?: string) {
  return (await person.post('/sync', { changes, cursor }).expect(200)).body;
}

/** Each change's status, or its error's code if it was refused. */
export async function outcomes(person, ...changes: object[]) {
  return (await sync(person, changes)).results.map(({ status, error }) => error?.code ?? status);
}

export async function historyOf(person) {
  return (await person.get('/history?limit=500').expect(200)).body.items;
}
