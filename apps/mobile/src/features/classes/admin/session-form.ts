import {
  calendarDateSchema,
  clockTimeSchema,
  dateInZone,
  instantInZone,
  timeInZone,
  type Instant,
} from '@spotset/core';
import {
  classFieldErrors,
  hasStarted,
  newSeriesSchema,
  sessionChangeSchema,
  type ClassSession,
  type SessionChange,
} from '@spotset/core/classes';
import { z } from 'zod';
import { ApiError, clock, isApiError } from '../../../data';

/** Staff give a day and a time on the club's clock, where the API takes an instant. */
export const newSessionFormSchema = newSeriesSchema.safeExtend({ weekly: z.boolean() });
export type NewSessionForm = z.infer<typeof newSessionFormSchema>;

export const editSessionFormSchema = sessionChangeSchema
  .omit({ startAt: true, status: true, reason: true })
  .required()
  .extend({ startDate: calendarDateSchema, time: clockTimeSchema });
export type EditSessionForm = z.infer<typeof editSessionFormSchema>;

export function formOf(session: ClassSession, timeZone: string): EditSessionForm {
  const { room, coachId, coachName, capacity, bookingOpensHours, startAt } = session;
  return {
    ...{ room, coachId, capacity, bookingOpensHours },
    coachName: coachId ? '' : coachName,
    startDate: dateInZone(startAt, timeZone),
    time: timeInZone(startAt, timeZone),
    scope: 'one',
  };
}

/** Only what she changed, so that the following sessions keep what is special about each. */
export function changeBetween(
  before: EditSessionForm,
  after: EditSessionForm,
  timeZone: string,
): SessionChange {
  const differs = (...names: (keyof EditSessionForm)[]): boolean =>
    names.some((name) => before[name] !== after[name]);
  const { scope, room, capacity, bookingOpensHours, coachId, coachName } = after;
  const startAt = instantInZone(after.startDate, after.time, timeZone).toISOString();
  return {
    scope,
    ...(differs('startDate', 'time') && { startAt }),
    ...(differs('room') && { room }),
    ...(differs('coachId', 'coachName') && { coachId, coachName: coachId ? '' : coachName }),
    ...(differs('capacity') && { capacity }),
    ...(differs('bookingOpensHours') && { bookingOpensHours }),
  };
}

/** The API takes a past session, for the record. In the form it is a slip: 6:30 for 18:30. */
export function refusePast(startAt: Instant): void {
  if (!hasStarted({ startAt }, clock.now())) return;
  const fault = classFieldErrors.in_the_past;
  throw new ApiError(422, { ...fault, fields: { time: fault } });
}

/** Rethrows a refusal with its fault of `startAt` on the form's `time`. */
export function blameTimeField(error: unknown): never {
  if (!isApiError(error) || !error.fields?.startAt) throw error;
  const { code, message, status } = error;
  const { startAt, ...others } = error.fields;
  throw new ApiError(status, { code, message, fields: { ...others, time: startAt } });
}
