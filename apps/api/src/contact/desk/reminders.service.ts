import { Injectable } from '@nestjs/common';
import { dateInZone, shiftDate } from '@spotset/core';
import { reminderDueAt } from '@spotset/core/contact';
import { DataSource } from 'typeorm';
import { lockUsers } from '../../accounts/lock-users.js';
import { ClosuresService } from '../../club/closures.service.js';
import { ClubService } from '../../club/club.service.js';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { Jobs } from '../../platform/jobs/jobs.service.js';
import { ThreadNews } from '../thread-news.service.js';
import { ThreadEntity } from '../thread.entity.js';
import { threadWithId } from '../thread.queries.js';

interface Wait {
  id: string;
  userId: string;
  waitingSince: Date;
}

const unreminded = statement<Wait>(`
  SELECT id, "userId", "waitingSince" FROM threads
  WHERE status = 'open' AND NOT reminded ORDER BY "waitingSince"`);

/** Tells the admins, once for each wait, of a thread that has waited a whole opening day. */
@Injectable()
export class WaitReminders {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly club: ClubService,
    private readonly closures: ClosuresService,
    private readonly news: ThreadNews,
    jobs: Jobs,
  ) {
    jobs.repeat('remind-of-waiting-threads', '*/5 * * * *', () => this.remindOfThoseDue());
  }

  async remindOfThoseDue(): Promise<void> {
    const { manager } = this.database;
    const waits = await unreminded(manager);
    if (!waits[0]) return;
    const firstDate = shiftDate(dateInZone(waits[0].waitingSince, this.clock.timeZone), -1);
    const closures = await this.closures.between(manager, firstDate);
    const schedule = { ...(await this.club.info()), closures };
    for (const wait of waits) {
      if (reminderDueAt(schedule, wait.waitingSince) <= this.clock.now()) await this.remind(wait);
    }
  }

  private remind(wait: Wait): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockUsers(tx, [wait.userId]);
      const marked = await tx.update(
        ThreadEntity,
        { ...wait, reminded: false },
        { reminded: true },
      );
      const [thread] = marked.affected ? await threadWithId(tx, wait.id) : [];
      if (thread) await this.news.stillWaiting(tx, thread);
    });
  }
}
