import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CODE_LENGTH } from '@spotset/core/accounts';
import { Settings } from '../../platform/settings.js';

export function randomToken(): string {
  return randomBytes(24).toString('hex');
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** How a secret that is too long to guess is stored. */
export function digest(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Values that nobody can work out from a copy of the database alone. */
@Injectable()
export class Secrets {
  constructor(private readonly settings: Settings) {}

  derive(use: 'code' | 'refresh', value: string): string {
    return createHmac('sha256', this.settings.jwtSecret)
      .update(`${use} ${value}`)
      .digest('base64url');
  }
}
