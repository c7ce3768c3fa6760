import { shiftDate } from '@spotset/core';
import { ClosureEntity } from '../../src/club/closure.entity.js';
import { ClubEntity, THE_CLUB } from '../../src/club/club.entity.js';
import type { Demo } from './demo.js';

export async function loadClub({ tx, clock }: Demo): Promise<void> {
  await tx.insert(ClubEntity, {
    id: THE_CLUB,
    name: 'Riverside Demo Club',
    address: '12 Demo Quay\n75019 Paris',
    phone: '+33 1 99 00 12 12',
    email: 'hello@demo.example',
    hours: [
      ...[1, 2, 3, 4].map((day) => ({ day, open: '06:30', close: '22:00' })),
      { day: 5, open: '06:30', close: '01:00' },
      { day: 6, open: '08:00', close: '20:00' },
      { day: 7, open: '08:30', close: '13:00' },
      { day: 7, open: '16:00', close: '20:00' },
    ],
  });

  const inDays = (days: number): string => shiftDate(clock.today(), days);
  await tx.insert(ClosureEntity, [
    { date: inDays(24), lastDate: inDays(24), reason: 'Staff training day' },
    { date: inDays(52), lastDate: inDays(54), reason: 'New floor in the weights room' },
  ]);
}
