import { z } from 'zod';
import { instantSchema } from '../index.ts';

export const TILL_PIN_DIGITS = 6;
const FREE_PIN_TRIES = 5;
const LONGEST_PAUSE_MINUTES = 60;

/** The pause after so many wrong PINs in a row: 1, 2, 4… minutes, up to an hour. */
export function pinPauseMinutes(wrongTries: number): number {
  if (wrongTries < FREE_PIN_TRIES) return 0;
  return Math.min(2 ** (wrongTries - FREE_PIN_TRIES), LONGEST_PAUSE_MINUTES);
}

/** How a partner's browsers sign in. */
export const tillAccessSchema = z.object({
  link: z.string(),
  /** Null until the first PIN is made. */
  pinMadeAt: instantSchema.nullable(),
  signedInBrowsers: z.number(),
});
export type TillAccess = z.infer<typeof tillAccessSchema>;

/** The only answer that holds the PIN: the server keeps just its hash. */
export const newTillPinSchema = tillAccessSchema.extend({ pin: z.string() });
export type NewTillPin = z.infer<typeof newTillPinSchema>;
