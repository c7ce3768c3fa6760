import { expect, test } from 'vitest';
import { toLines } from '../../src/features/contact/conversation/lines';

test("bubbles are grouped by the club's day, and by what one person wrote in one go", () => {
  const messages = [
    ['ana', '22:50'],
    ['ana', '22:52'],
    ['ana', '22:59'],
    ['ana', '23:01'],
    ['ada', '23:02'],
    ['ada', '23:03', true],
  ].map(([authorId, time, note = false]) => ({ authorId, note, at: `2027-01-07T${time}:00Z` }));

  const drawn = toLines(messages, 'Europe/Paris').map(
    ({ startsDay, startsRun, endsRun }) =>
      `${startsDay ? 'day ' : ''}${startsRun ? '(' : ''}o${endsRun ? ')' : ''}`,
  );
  expect(drawn.join(' ')).toBe('day (o o) (o) day (o) (o) (o)');
});
