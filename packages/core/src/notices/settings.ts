import { z } from 'zod';
import { clockTimeSchema, failsAs, wholeNumberSchema } from '../index.ts';
import { noticeKinds } from './notice.ts';

/** What can be switched off: every kind of notice, and the reminders that the phone schedules. */
const alertKinds = [...noticeKinds, 'reminder'] as const;
export type AlertKind = (typeof alertKinds)[number];

/** In club time. They may run past midnight. */
export const quietHoursSchema = z
  .object({ from: clockTimeSchema, to: clockTimeSchema })
  .refine(
    ({ from, to }) => from !== to,
    failsAs(
      { code: 'quiet_hours_empty', message: 'Quiet hours cannot end when they start.' },
      { path: ['to'] },
    ),
  );
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const noticeSettingsSchema = z.object({
  mutedKinds: z.array(z.enum(alertKinds)).max(alertKinds.length),
  reminderLeadMin: wholeNumberSchema(5, 24 * 60),
  email: z.boolean(),
  eventEmail: z.boolean(),
  quietHours: quietHoursSchema.nullable(),
});
export type NoticeSettings = z.infer<typeof noticeSettingsSchema>;

export const noticeSettingsChangeSchema = noticeSettingsSchema.partial();
export type NoticeSettingsChange = z.infer<typeof noticeSettingsChangeSchema>;

export const defaultNoticeSettings: NoticeSettings = {
  mutedKinds: [],
  reminderLeadMin: 60,
  email: true,
  eventEmail: true,
  quietHours: null,
};
