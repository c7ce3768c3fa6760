import { afterEach, expect, it } from 'vitest';
import { queryClient } from '../../src/data';
import { sessionQuery, weekQuery } from '../../src/features/classes/queries';
import { applyPlaces } from '../../src/features/classes/session-cache';

const { queryKey } = weekQuery('2027-03-23');
const places = { id: 'yoga', capacity: 10, bookedCount: 9, waitlistCount: 0 };
const yoga = { ...places, myBooking: null };
const boxing = { ...yoga, id: 'boxing' };

afterEach(() => queryClient.clear());

it('finds a cached week from each of its days', () => {
  expect(weekQuery('2027-03-22').queryKey).toEqual(queryKey);
  expect(weekQuery('2027-03-28').queryKey).toEqual(queryKey);
  expect(weekQuery('2027-03-29').queryKey).not.toEqual(queryKey);
});

it("changes one session's count, and leaves the week as old as it was", async () => {
  queryClient.setQueryData(queryKey, [yoga, boxing], { updatedAt: 1000 });
  await queryClient.invalidateQueries();
  await applyPlaces([{ ...places, bookedCount: 10 }]);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: [{ bookedCount: 10 }, { bookedCount: 9 }],
    dataUpdatedAt: 1000,
    isInvalidated: true,
  });
});

it('does not let a slow answer undo a newer count', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const reading = queryClient.fetchQuery({ queryKey, queryFn: () => slow });
  await applyPlaces([{ ...places, bookedCount: 10 }]);
  answer([yoga]);
  await reading;
  await expect.poll(() => queryClient.getQueryData(queryKey)).toMatchObject([{ bookedCount: 10 }]);
});

it('drops the chance of a rank that she would no longer get', async () => {
  const full = { ...places, bookedCount: 10 };
  const detailKey = sessionQuery('yoga').queryKey;
  queryClient.setQueryData(detailKey, { ...yoga, ...full, chance: { gotIn: 7, times: 10 } });
  await applyPlaces([{ ...full, waitlistCount: 1 }]);
  expect(queryClient.getQueryData(detailKey)).toMatchObject({ waitlistCount: 1, chance: null });
});
