import { createHmac, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Language } from '@spotset/core';
import { Settings } from '../platform/settings.js';

/** Links that stop one user's event mail without a sign-in. They can do nothing else. */
@Injectable()
export class UnsubscribeLinks {
  constructor(private readonly settings: Settings) {}

  urlFor(userId: string, language: Language): string {
    return `${this.settings.publicUrl}/unsubscribe/${this.tokenFor(userId)}?lang=${language}`;
  }

  /** Null for a token that was not given out. */
  userOf(token: string): string | null {
    const [userId = ''] = token.split('.');
    const [given, right] = [Buffer.from(token), Buffer.from(this.tokenFor(userId))];
    return given.length === right.length && timingSafeEqual(given, right) ? userId : null;
  }

  private tokenFor(userId: string): string {
    const signature = createHmac('sha256', this.settings.jwtSecret).update(`unsubscribe ${userId}`);
    return `${userId}.${signature.digest('base64url')}`;
  }
}
