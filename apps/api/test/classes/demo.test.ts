import { DAY } from '@spotset/core';
import { expect, it } from 'vitest';
import { loadDemoClub } from '../../dev/demo/load-demo-club.js';
import { demoLogins } from '../../dev/demo/logins.js';
import { openClub } from '../support/club.js';

const club = await openClub({ now: '2027-03-13T20:00:00Z' });

it('gives the demo club a lived-in timetable, also when it is started again weeks later', async () => {
  for (const daysLater of [0, 0, 37]) {
    await club.clock.advance(daysLater * DAY);
    await loadDemoClub(club.app);

    const { items } = (await (await club.admin()).get('/timetable')).body;
    const coming = items.filter(({ startAt }) => new Date(startAt) > club.clock.now());
    expect(items).toHaveLength(80);
    expect(new Set(items.map(({ className }) => className)).size).toBe(12);
    expect(new Set(coming.map(({ status }) => status)).size).toBe(3);
    expect(coming.map(({ capacity, bookedCount }) => capacity - bookedCount)).toContain(1);

    const hers = await club.sql(
      `SELECT DISTINCT status FROM bookings b JOIN users u ON u.id = b."userId"
       WHERE u.email = $1 AND b."sessionStartAt" > $2 ORDER BY status`,
      demoLogins.member.email,
      club.clock.now(),
    );
    expect(hers).toEqual([{ status: 'booked' }, { status: 'waitlisted' }]);

    const full = coming.find(({ waitlistCount }) => waitlistCount > 0);
    const { body } = await (await club.member()).get(`/sessions/${full.id}`);
    expect(body.chance.times).toBeGreaterThanOrEqual(5);
  }
});
