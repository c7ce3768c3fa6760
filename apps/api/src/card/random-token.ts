import { CARD_TOKEN_ALPHABET, CARD_TOKEN_LENGTH } from '@spotset/core/card';
import { randomText } from '../platform/random-text.js';

export function randomToken(): string {
  return randomText(CARD_TOKEN_ALPHABET, CARD_TOKEN_LENGTH);
}
