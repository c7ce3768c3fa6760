import type { ClassSession } from './session.ts';

export const classTopics = {
  /** To everyone, a few times a second at most. Its data is `SessionPlaces[]`. */
  places: 'classes.places',
  /** To everyone: a session, a series, a class type or the booking cap was added or changed. */
  timetable: 'classes.timetable',
  /** To a member: one of her bookings changed, or her rank in a queue. */
  bookings: 'classes.bookings',
} as const;

/** Sent for every change to a session's bookings, so an open roster refreshes on it too. */
export type SessionPlaces = Pick<ClassSession, 'id' | 'capacity' | 'bookedCount' | 'waitlistCount'>;
