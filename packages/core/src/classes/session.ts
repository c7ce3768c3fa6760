import { z } from 'zod';
import {
  calendarDateSchema,
  failsAs,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  textSchema,
  wholeNumberSchema,
} from '../index.ts';
import { chanceSchema } from './chance.ts';
import { classIconSchema } from './class-type.ts';
import { classFieldErrors } from './errors.ts';
import { bookingStatusSchema, sessionStatusSchema } from './statuses.ts';

export const DEFAULT_BOOKING_OPENS_HOURS = 72;
export const DEFAULT_CAPACITY = 20;

/** Where a member stands in a session. `position` is her rank in the queue now, from 1. */
export const bookingStateSchema = z.object({
  id: idSchema,
  status: bookingStatusSchema,
  position: z.number().nullable(),
});
export type BookingState = z.infer<typeof bookingStateSchema>;

/** A session, with as much of its class type as a row of the timetable shows. */
export const classSessionSchema = z.object({
  id: idSchema,
  classTypeId: idSchema,
  seriesId: idSchema.nullable(),
  className: z.string(),
  icon: classIconSchema,
  durationMin: z.number(),
  bookingRequired: z.boolean(),
  startAt: instantSchema,
  /** The time first published, once the session has been moved from it. */
  movedFrom: instantSchema.nullable(),
  room: z.string(),
  coachId: idSchema.nullable(),
  coachName: z.string(),
  capacity: z.number(),
  bookedCount: z.number(),
  waitlistCount: z.number(),
  status: sessionStatusSchema,
  bookingOpensHours: z.number(),
});
export type ClassSession = z.infer<typeof classSessionSchema>;

export const timetableSessionSchema = classSessionSchema.extend({
  myBooking: bookingStateSchema.nullable(),
});
export type TimetableSession = z.infer<typeof timetableSessionSchema>;

export const sessionDetailSchema = timetableSessionSchema.extend({
  /** For her rank in the queue or, in a full class, for the rank that she would get. */
  chance: chanceSchema.nullable(),
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

/** Club dates, both included. Without them: the seven days from today. */
export const timetableQuerySchema = pageQuerySchema
  .extend({
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
    classTypeId: idSchema.optional(),
    coachId: idSchema.optional(),
    limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
  })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    failsAs(classFieldErrors.ends_before_start, { path: ['to'] }),
  );
export type TimetableQuery = z.infer<typeof timetableQuerySchema>;

const setup = {
  room: textSchema(80, 0),
  /** A staff account. Without one, `coachName` is a guest's name. */
  coachId: idSchema.nullable(),
  coachName: textSchema(160, 0),
  capacity: wholeNumberSchema(1, 1000),
  bookingOpensHours: wholeNumberSchema(1, 8760),
};

/** What a single session and a weekly series both state. */
export const sessionSetupSchema = z.object({
  /** Chosen by the caller, it makes a retry safe: an id that exists adds nothing. */
  id: idSchema.optional(),
  classTypeId: idSchema,
  room: setup.room.default(''),
  coachId: setup.coachId.default(null),
  coachName: setup.coachName.default(''),
  capacity: setup.capacity.default(DEFAULT_CAPACITY),
  bookingOpensHours: setup.bookingOpensHours.default(DEFAULT_BOOKING_OPENS_HOURS),
});
export type SessionSetup = z.infer<typeof sessionSetupSchema>;

export const newSessionSchema = sessionSetupSchema.extend({ startAt: instantSchema });
export type NewSession = z.infer<typeof newSessionSchema>;

/** "This one" or "this and the following". They are the same for a session outside any series. */
export const changeScopes = ['one', 'following'] as const;
export const changeScopeSchema = z.enum(changeScopes);
export type ChangeScope = z.infer<typeof changeScopeSchema>;

/** A new `startAt` moves the session, and `status: 'cancelled'` cancels it. */
export const sessionChangeSchema = z
  .object({
    ...setup,
    startAt: instantSchema,
    status: z.literal('cancelled'),
    /** Why it is cancelled, for the members who are told. */
    reason: textSchema(300, 0),
    scope: changeScopeSchema,
  })
  .partial();
export type SessionChange = z.infer<typeof sessionChangeSchema>;

export const impactQuerySchema = z.object({ scope: changeScopeSchema.default('one') });
export type ImpactQuery = z.infer<typeof impactQuerySchema>;

/** What a move or a cancellation would touch. `members` counts each person to be told once. */
export const impactSchema = z.object({
  sessions: z.number(),
  booked: z.number(),
  waitlisted: z.number(),
  members: z.number(),
});
export type Impact = z.infer<typeof impactSchema>;
