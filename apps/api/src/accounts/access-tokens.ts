import { createSecretKey, type KeyObject } from 'node:crypto';
import { SECOND } from '@spotset/core';
import jwt from 'jsonwebtoken';

const LIFETIME_SECONDS = 15 * 60;

const seconds = (instant: Date): number => Math.floor(instant.getTime() / SECOND);

/** An access token names a sign-in and nothing else; the database says whose it is. */
export class AccessTokens {
  private readonly key: KeyObject;

  constructor(secret: string) {
    this.key = createSecretKey(secret, 'utf8');
  }

  sign(signInId: string, now: Date): string {
    return jwt.sign({ sid: signInId, iat: seconds(now) }, this.key, {
      expiresIn: LIFETIME_SECONDS,
    });
  }

  signInIdOf(token: string, now: Date): string | null {
    try {
      const claims = jwt.verify(token, this.key, {
        algorithms: ['HS256'],
        clockTimestamp: seconds(now),
      });
      return (claims as { sid?: string }).sid ?? null;
    } catch {
      return null;
    }
  }
}
