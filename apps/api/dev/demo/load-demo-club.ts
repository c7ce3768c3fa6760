import type { INestApplication } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UserEntity } from '../../src/accounts/user.entity.js';
import { Clock } from '../../src/platform/clock.js';
import { loadAccounts } from './accounts.js';
import { Dice } from './dice.js';
import { loadClub } from './club.js';
import { catchUpClasses, loadClasses } from './classes.js';
import { loadLibrary } from './library.js';
import { loadTraining } from './training.js';
import { loadPrograms } from './programs.js';
import { loadAssessment } from './assessment.js';
import { loadCard } from './card.js';
import { loadReferrals } from './referrals.js';
import { loadContact } from './contact.js';
import { loadNotices } from './notices.js';

const loaders = [
  loadClub,
  loadClasses,
  loadLibrary,
  loadTraining,
  loadPrograms,
  loadAssessment,
  loadCard,
  loadReferrals,
  loadContact,
  loadNotices,
];

/** Fills an empty database with the demo club, whole or not at all. Later, brings it up to date. */
export async function loadDemoClub(app: INestApplication): Promise<void> {
  await app.get(DataSource).transaction(async (tx) => {
    const base = { app, tx, clock: app.get(Clock), dice: new Dice() };
    if (await tx.exists(UserEntity)) return catchUpClasses(base);
    const demo = { ...base, people: await loadAccounts(base) };
    for (const load of loaders) await load(demo);
  });
}
