import { Injectable } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { findByNumber } from '../find-membership.js';
import { UserEntity } from '../user.entity.js';
import { Attempts } from './attempts.service.js';
import type { Identity } from './identify.js';

/**
 * Signing up and in tell whether a number is on the list, and numbers are easy to count through.
 * Only a number given without its own e-mail address is a guess, so someone who uses up the limit
 * on the club's Wi-Fi does not stop the members beside him.
 */
@Injectable()
export class NumberGuesses {
  constructor(
    private readonly database: DataSource,
    private readonly attempts: Attempts,
  ) {}

  async limit(ip: string, { email, memberNo }: Identity): Promise<void> {
    if (!memberNo || (await this.belongTogether(email, memberNo))) return;
    await this.attempts.countNumberGuess(normalizeIp(ip));
  }

  private async belongTogether(email: string, memberNo: string): Promise<boolean> {
    const { manager } = this.database;
    const membership = await findByNumber(manager, memberNo);
    if (!membership) return false;
    if (membership.email === email) return true;
    return manager.existsBy(UserEntity, { membershipId: membership.id, email });
  }
}
