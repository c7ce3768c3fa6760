import { z } from 'zod';
import { calendarDateSchema } from '../index.ts';

const dayTokenSchema = z.object({ date: calendarDateSchema, cardToken: z.string() });
export type DayToken = z.infer<typeof dayTokenSchema>;

/** All that the phone needs to draw the card for a week without a connection. */
export const cardSchema = z.object({
  /** Today's token. Null when the membership has expired. */
  cardToken: z.string().nullable(),
  validUntil: calendarDateSchema.nullable(),
  /** Today's and the next seven days', as far as the membership runs. */
  tokens: z.array(dayTokenSchema),
  /** The QR code holds `<publicUrl>/c/<cardToken>`. */
  publicUrl: z.string(),
});
export type Card = z.infer<typeof cardSchema>;
