import { Injectable } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';
import { MINUTE } from '@spotset/core';
import {
  pinPauseMinutes,
  TILL_PIN_DIGITS,
  type NewTillPin,
  type TillAccess,
} from '@spotset/core/card';
import { hash } from 'node:crypto';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { found } from '../../platform/errors/refusal.js';
import { Settings } from '../../platform/settings.js';
import { randomText } from '../../platform/random-text.js';
import { randomToken } from '../random-token.js';
import { TillBrowserEntity } from './till-browser.entity.js';
import { TillEntity } from './till.entity.js';

export const TILL_PATH = '/till';

export interface TillPartner {
  id: string;
  name: string;
  active: boolean;
}

export type PinRefusal = { refused: 'wrong' } | { refused: 'paused'; minutes: number };

const PARTNERS = 'SELECT p.id, p.name, p.active FROM partners p';
const readByKey = statement<TillPartner>(
  `${PARTNERS} JOIN tills t ON t."partnerId" = p.id WHERE t.key = $1`,
);
const readBySecret = statement<TillPartner>(
  `${PARTNERS} JOIN till_browsers b ON b."partnerId" = p.id WHERE b."secretHash" = $1`,
);

const UNPAUSED = { wrongTries: 0, pausedUntil: null };
const hashOf = (secret: string): string => hash('sha256', secret);

/** Partners' links and PINs, and the browsers that have signed in with them. */
@Injectable()
export class TillAccessService {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async describe(
    partnerId: string,
    manager: EntityManager = this.database.manager,
  ): Promise<TillAccess> {
    const { key, pinMadeAt } = found(await manager.findOneBy(TillEntity, { partnerId }));
    return {
      link: `${this.settings.publicUrl}${TILL_PATH}/${key}`,
      pinMadeAt: pinMadeAt?.toISOString() ?? null,
      signedInBrowsers: await manager.countBy(TillBrowserEntity, { partnerId }),
    };
  }

  /** Also signs the partner's browsers out, and ends a pause. */
  async makePin(partnerId: string): Promise<NewTillPin> {
    const pin = randomText('0123456789', TILL_PIN_DIGITS);
    const pinHash = await argon2.hash(pin);
    return this.database.transaction(async (tx) => {
      await tx.update(
        TillEntity,
        { partnerId },
        { pinHash, pinMadeAt: this.clock.now(), ...UNPAUSED },
      );
      await tx.delete(TillBrowserEntity, { partnerId });
      return { ...(await this.describe(partnerId, tx)), pin };
    });
  }

  async partnerOfLink(key: string): Promise<TillPartner | undefined> {
    return /^\w+$/.test(key) ? (await readByKey(this.database.manager, key))[0] : undefined;
  }

  async partnerOfBrowser(secret: string | undefined): Promise<TillPartner | undefined> {
    return secret ? (await readBySecret(this.database.manager, hashOf(secret)))[0] : undefined;
  }

  /** Tries count for the partner and run in turn, so neither many browsers nor many at once help. */
  signIn(partnerId: string, pin: string): Promise<{ secret: string } | PinRefusal> {
    return this.database.transaction(async (tx) => {
      const till = found(
        await tx.findOne(TillEntity, { where: { partnerId }, lock: { mode: 'for_no_key_update' } }),
      );
      const pauseLeft = (till.pausedUntil?.getTime() ?? 0) - this.clock.now().getTime();
      if (pauseLeft > 0) return { refused: 'paused', minutes: Math.ceil(pauseLeft / MINUTE) };
      if (!till.pinHash || !(await argon2.verify(till.pinHash, pin))) {
        return this.countWrongTry(tx, till);
      }

      const secret = randomToken();
      await tx.update(TillEntity, { partnerId }, UNPAUSED);
      await tx.insert(TillBrowserEntity, { partnerId, secretHash: hashOf(secret) });
      return { secret };
    });
  }

  async signOut(secret: string | undefined): Promise<void> {
    if (secret)
      await this.database.manager.delete(TillBrowserEntity, { secretHash: hashOf(secret) });
  }

  private async countWrongTry(tx: EntityManager, till: TillEntity): Promise<PinRefusal> {
    const wrongTries = till.wrongTries + 1;
    const minutes = pinPauseMinutes(wrongTries);
    const pausedUntil =
      minutes > 0 ? new Date(this.clock.now().getTime() + minutes * MINUTE) : null;
    await tx.update(TillEntity, { partnerId: till.partnerId }, { wrongTries, pausedUntil });
    return pausedUntil ? { refused: 'paused', minutes } : { refused: 'wrong' };
  }
}
