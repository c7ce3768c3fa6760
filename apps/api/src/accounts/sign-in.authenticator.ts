import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import type { Actor, Authenticator } from '../platform/http/access.js';
import { AccessTokens } from './access-tokens.js';

const actorsOfSignIns = statement<Actor>(`
  SELECT u.id, u.role, u.language, s.id AS "signInId",
    (SELECT "validUntil" FROM memberships WHERE id = u."membershipId") AS "membershipValidUntil"
  FROM sign_ins s JOIN users u ON u.id = s."userId"
  WHERE s.id = ANY($1::uuid[]) AND u.active`);

@Injectable()
export class SignInAuthenticator implements Authenticator {
  /** Calls that arrive together share one query. Nothing is kept, so a change holds at once. */
  private readonly actors = new DataLoader((ids: readonly string[]) => this.load(ids), {
    cache: false,
    batchScheduleFn: (load) => setImmediate(load),
  });

  constructor(
    private readonly database: DataSource,
    private readonly tokens: AccessTokens,
    private readonly clock: Clock,
  ) {}

  async actorOf(accessToken: string): Promise<Actor | null> {
    const signInId = this.tokens.signInIdOf(accessToken, this.clock.now());
    return signInId ? this.actors.load(signInId) : null;
  }

  private async load(signInIds: readonly string[]): Promise<(Actor | null)[]> {
    const actors = await actorsOfSignIns(this.database.manager, signInIds);
    const bySignIn = new Map(actors.map((actor) => [actor.signInId, actor]));
    return signInIds.map((id) => bySignIn.get(id) ?? null);
  }
}
