import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import {
  accountTopics,
  IMPORT_MAX_LISTED,
  membershipErrors,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
  type ReleasedPlace,
} from '@spotset/core/accounts';
import { DataSource, type EntityManager } from 'typeorm';
import { MemberList } from '../../accounts/memberships/member-list.service.js';
import { Refusal } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { ImportPlan } from './member-file/import-plan.js';
import type { MemberFile } from './member-file/read-member-file.js';
import { readSentFile } from './member-file/read-sent-file.js';
import { UncoveredPlaces } from './uncovered-places.service.js';

const BATCH_SIZE = 1000;

type Tell = (progress: Omit<ImportProgress, 'progressId'>) => void;

function* batchesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

function reportOf(plan: ImportPlan, released: ReleasedPlace[], applied: boolean): ImportReport {
  const { file, counts, added, changed, refused } = plan;
  return {
    applied,
    ...file.layout,
    dateOrder: file.dateOrder,
    counts: { ...counts, released: released.length },
    added,
    changed,
    refused,
    released: released.slice(0, IMPORT_MAX_LISTED),
  };
}

/** Brings the member list in line with a file: all of it in one transaction, or none. */
@Injectable()
export class ImportMembers {
  constructor(
    private readonly database: DataSource,
    private readonly list: MemberList,
    private readonly uncovered: UncoveredPlaces,
    private readonly live: LiveEvents,
  ) {}

  async run(actor: Actor, bytes: Buffer, options: ImportOptions): Promise<ImportReport> {
    const file = await readSentFile(bytes, options);
    const tell = this.progressFor(actor, options.progressId);
    if (options.dryRun) {
      const { manager } = this.database;
      return this.preview(manager, await this.plan(manager, file, tell));
    }
    return this.database.transaction(async (tx) => {
      await this.list.open(tx);
      const plan = await this.plan(tx, file, tell);
      if (plan.counts.refused > 0 && !options.skipRefused) {
        throw new Refusal(membershipErrors.import_rows_refused, {
          details: await this.preview(tx, plan),
        });
      }
      await this.save(tx, plan, tell);
      return reportOf(plan, await this.uncovered.release(tx, plan.updates), true);
    });
  }

  private async plan(manager: EntityManager, file: MemberFile, tell: Tell): Promise<ImportPlan> {
    const plan = new ImportPlan(file, await this.list.all(manager));
    let done = 0;
    for (const rows of batchesOf(file.rows)) {
      for (const row of rows) plan.take(row);
      tell({ step: 'checking', done: (done += rows.length), total: file.rows.length });
      await letOthersRun();
    }
    return plan;
  }

  private async preview(manager: EntityManager, plan: ImportPlan): Promise<ImportReport> {
    return reportOf(plan, await this.uncovered.list(manager, plan.updates), false);
  }

  private async save(
    tx: EntityManager,
    { additions, updates }: ImportPlan,
    tell: Tell,
  ): Promise<void> {
    const total = additions.length + updates.length;
    let done = 0;
    for (const batch of batchesOf(additions)) {
      await this.list.add(tx, batch);
      tell({ step: 'saving', done: (done += batch.length), total });
    }
    // Members are locked in the order of their ids everywhere, so that no two calls deadlock.
    const inLockOrder = updates.toSorted((a, b) =>
      (a.after.userId ?? '') < (b.after.userId ?? '') ? -1 : 1,
    );
    for (const batch of batchesOf(inLockOrder)) {
      await this.list.update(tx, batch);
      tell({ step: 'saving', done: (done += batch.length), total });
    }
  }

  private progressFor(actor: Actor, progressId: string | undefined): Tell {
    return (progress) => {
      if (!progressId) return;
      const data: ImportProgress = { progressId, ...progress };
      this.live.publishSoon({ userIds: [actor.id] }, { topic: accountTopics.importProgress, data });
    };
  }
}
