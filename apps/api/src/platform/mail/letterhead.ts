import type { EntityManager } from 'typeorm';

/** In whose name mails and pages are written. Inside a transaction, pass its manager. */
export abstract class Letterhead {
  abstract clubName(manager?: EntityManager): Promise<string>;
}
