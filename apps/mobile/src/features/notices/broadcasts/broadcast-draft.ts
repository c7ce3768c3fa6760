import { calendarDateSchema, clockTimeSchema, failsAs, instantInZone } from '@spotset/core';
import { classFieldErrors } from '@spotset/core/classes';
import { newBroadcastSchema, type NewBroadcast } from '@spotset/core/notices';
import { z } from 'zod';
import { clock } from '../../../data';

/** The form holds the time to send as a date and a time on the club's clock. */
const draftSchema = newBroadcastSchema.safeExtend({
  when: z.enum(['now', 'later']),
  date: calendarDateSchema,
  time: clockTimeSchema,
});
export type BroadcastDraft = z.infer<typeof draftSchema>;

export function broadcastDraftSchema(timeZone: string): z.ZodType<BroadcastDraft> {
  return draftSchema.refine(
    ({ when, date, time }) => when === 'now' || instantInZone(date, time, timeZone) > clock.now(),
    failsAs(classFieldErrors.in_the_past, { path: ['time'] }),
  );
}

export function toNewBroadcast(
  { when, date, time, ...broadcast }: BroadcastDraft,
  timeZone: string,
): NewBroadcast {
  const sendAt = when === 'now' ? null : instantInZone(date, time, timeZone).toISOString();
  return { ...broadcast, sendAt };
}
