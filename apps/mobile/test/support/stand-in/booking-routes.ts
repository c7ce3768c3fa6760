import { commonErrors } from '@spotset/core';
import {
  bookingRequestSchema,
  cancelRefusal,
  classErrors,
  decideBooking,
  type TimetableSession,
} from '@spotset/core/classes';
import { TIME_ZONE, type Member } from './member';

/** A test fills `sessions`. Each is judged alone, so there is no cap and nothing overlaps. */
export function bookingRoutes(member: Member) {
  const sessions: TimetableSession[] = [];

  const routes = {
    'GET /timetable': () => ({ items: sessions, next: null }),
    'POST /sessions/:id/bookings'(body: unknown, sessionId: string) {
      const session = sessions.find(({ id }) => id === sessionId);
      if (!session) return commonErrors.not_found;
      const facts = {
        session,
        myBooking: session.myBooking,
        upcoming: [],
        maxUpcomingBookings: null,
        membershipValidUntil: member.validUntil,
        now: new Date(),
        timeZone: TIME_ZONE,
      };
      const decision = decideBooking(facts, bookingRequestSchema.parse(body));
      if (decision.outcome === 'refuse') return classErrors[decision.reason];

      const id = crypto.randomUUID();
      if (decision.outcome === 'book') {
        session.bookedCount++;
        session.myBooking = { id, status: 'booked', position: null };
      } else if (decision.outcome === 'queue') {
        session.myBooking = { id, status: 'waitlisted', position: ++session.waitlistCount };
      }
      return session.myBooking;
    },
    'DELETE /bookings/:id'(_body: unknown, id: string) {
      const session = sessions.find(({ myBooking }) => myBooking?.id === id);
      if (!session?.myBooking) return commonErrors.not_found;
      const refusal = cancelRefusal({ ...session.myBooking, session }, new Date());
      if (refusal) return classErrors[refusal];
      session[session.myBooking.status === 'booked' ? 'bookedCount' : 'waitlistCount']--;
      session.myBooking = null;
      return null;
    },
  };
  return { routes, state: { sessions } };
}
