import type { INestApplication } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { UserEntity } from '../../src/accounts/user.entity.js';
import type { Clock } from '../../src/platform/clock.js';
import type { Dice } from './dice.js';
import type { DemoLoginName } from './logins.js';

export interface DemoPeople extends Record<DemoLoginName, UserEntity> {
  /** The members without a sign-in button. All have a valid membership. */
  crowd: UserEntity[];
  /** Every coach; the first is `coach`. */
  coaches: UserEntity[];
}

/** What each subject's loader gets. The whole demo club loads in one transaction. */
export interface Demo {
  app: INestApplication;
  tx: EntityManager;
  clock: Clock;
  dice: Dice;
  people: DemoPeople;
}
