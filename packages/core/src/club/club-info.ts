import { z } from 'zod';
import { textSchema } from '../index.ts';
import { closureSchema } from './closure.ts';
import { addressSchema, contactEmailSchema, phoneSchema } from './contact-details.ts';
import { openingHoursSchema } from './opening-hours.ts';

export const clubTopics = {
  /** To everyone: the club's details, hours or closures changed. */
  info: 'club.info',
} as const;

export const clubDetailsSchema = z.object({
  name: textSchema(80).overwrite((name) => name.replace(/\s+/g, ' ')),
  address: addressSchema,
  phone: phoneSchema,
  email: contactEmailSchema,
});

export const clubHoursSchema = z.object({ hours: openingHoursSchema });

export const clubChangeSchema = clubDetailsSchema.extend(clubHoursSchema.shape).partial();
export type ClubChange = z.infer<typeof clubChangeSchema>;

export const clubInfoSchema = clubDetailsSchema.extend({
  /** Empty until an admin has named the club. */
  name: z.string(),
  hours: openingHoursSchema,
  /** Earliest first. One that ended yesterday is still listed: it also closed last night. */
  closures: z.array(closureSchema),
  timeZone: z.string(),
});
export type ClubInfo = z.infer<typeof clubInfoSchema>;
