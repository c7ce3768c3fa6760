import { CARD_TOKEN_ALPHABET, CARD_TOKEN_LENGTH } from '@spotset/core/card';
import { randomInt } from 'node:crypto';

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function randomToken(): string {
  return randomText(CARD_TOKEN_ALPHABET, CARD_TOKEN_LENGTH);
}
