import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@spotset/core';
import { referralTopics, type ReferralRule, type ReferralRuleInput } from '@spotset/core/referrals';
import { DataSource, MoreThan, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging.js';
import { found } from '../platform/errors/refusal.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { ReferralRuleEntity } from './referral-rule.entity.js';

function viewRule({ id, text, rewardLabel }: ReferralRuleEntity): ReferralRule {
  return { id, text, rewardLabel };
}

@Injectable()
export class ReferralRulesService {
  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
  ) {}

  async list({ cursor, limit }: PageQuery): Promise<Page<ReferralRule>> {
    const rows = await this.database.manager.find(ReferralRuleEntity, {
      where: { serial: MoreThan(readCursor(cursor, z.int32()) ?? 0) },
      order: { serial: 'ASC' },
      take: limit + 1,
    });
    const { items, next } = toPage(rows, limit, ({ serial }) => serial);
    return { items: items.map(viewRule), next };
  }

  add(rule: ReferralRuleInput): Promise<ReferralRule> {
    return this.announced(async (tx) =>
      viewRule(await tx.save(tx.create(ReferralRuleEntity, rule))),
    );
  }

  change(id: string, change: Partial<ReferralRuleInput>): Promise<ReferralRule> {
    return this.announced(async (tx) => {
      const changed = found(await tx.preload(ReferralRuleEntity, { ...change, id }));
      return viewRule(await tx.save(changed));
    });
  }

  remove(id: string): Promise<void> {
    return this.announced(async (tx) => {
      await tx.remove(found(await tx.findOneBy(ReferralRuleEntity, { id })));
    });
  }

  private announced<Result>(write: (tx: EntityManager) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (tx) => {
      await this.live.publish(tx, { roles: ['member', 'admin'] }, { topic: referralTopics.rules });
      return write(tx);
    });
  }
}
