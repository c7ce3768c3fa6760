import { Injectable } from '@nestjs/common';
import type { ClassSession } from '@spotset/core/classes';
import type { EntityManager } from 'typeorm';

export interface AttendanceChange {
  userId: string;
  session: ClassSession;
  /** False when the mark is taken back, or the booking that carried it is released. */
  attended: boolean;
}

type AttendanceHook = (tx: EntityManager, change: AttendanceChange) => Promise<void>;

/** Lets another subject act on attendance, in the transaction that records it. */
@Injectable()
export class AttendanceHooks {
  private readonly hooks: AttendanceHook[] = [];

  register(hook: AttendanceHook): void {
    this.hooks.push(hook);
  }

  async run(tx: EntityManager, change: AttendanceChange): Promise<void> {
    for (const hook of this.hooks) await hook(tx, change);
  }
}
