import { expect, it } from 'vitest';
import { changeBetween, formOf } from '../../src/features/classes/admin/session-form';

const PARIS = 'Europe/Paris';
const before = formOf(
  {
    startAt: '2027-03-23T17:30:00.000Z',
    room: 'Studio 1',
    coachId: 'f3b0c442-98fc-4c14-9afb-f4c8996fb924',
    coachName: 'Marta Ruiz',
    capacity: 10,
    bookingOpensHours: 72,
  },
  PARIS,
);
const changeFor = (edits) => changeBetween(before, { ...before, ...edits }, PARIS);

it('sends only what was edited', () => {
  expect(changeFor({ capacity: 12, scope: 'following' })).toEqual({
    capacity: 12,
    scope: 'following',
  });
});

it("keeps the club's clock time when a move crosses the change to summer time", () => {
  expect(changeFor({ startDate: '2027-03-30' }).startAt).toBe('2027-03-30T16:30:00.000Z');
});

it("replaces a coach's account with a guest's name", () => {
  const guest = { coachId: null, coachName: 'Sam Guest' };
  expect(changeFor(guest)).toEqual({ ...guest, scope: 'one' });
});
