import { commonErrors } from '@spotset/core';
import type { Card } from '@spotset/core/card';
import {
  cancelRefusal,
  classErrors,
  placesLeft,
  type TimetableSession,
} from '@spotset/core/classes';

/** A test fills `sessions`, `card` and `referrals` with what it needs. */
export function clubRoutes() {
  const sessions: TimetableSession[] = [];
  const card: Card = { cardToken: null, validUntil: null, tokens: [], publicUrl: '' };
  const referrals: object[] = [];
  const threads = new Map<string, object>();

  const routes = {
    'GET /timetable': () => ({ items: sessions, next: null }),
    'POST /sessions/:id/bookings'({ waitlist }: { waitlist?: boolean }, sessionId: string) {
      const session = sessions.find(({ id }) => id === sessionId);
      if (!session) return commonErrors.not_found;
      if (session.myBooking) return session.myBooking;
      const id = crypto.randomUUID();
      if (placesLeft(session) > 0) {
        session.bookedCount++;
        session.myBooking = { id, status: 'booked', position: null };
      } else if (waitlist) {
        session.myBooking = { id, status: 'waitlisted', position: ++session.waitlistCount };
      }
      return session.myBooking ?? classErrors.full;
    },
    'DELETE /bookings/:id'(_body: object, id: string) {
      const session = sessions.find(({ myBooking }) => myBooking?.id === id);
      if (!session?.myBooking) return commonErrors.not_found;
      const refusal = cancelRefusal({ ...session.myBooking, session }, new Date());
      if (refusal) return classErrors[refusal];
      session[session.myBooking.status === 'booked' ? 'bookedCount' : 'waitlistCount']--;
      session.myBooking = null;
      return {};
    },
    'GET /card': () => card,
    'GET /referrals': () => ({ items: referrals, next: null }),
    'GET /threads': () => ({ items: [...threads.values()], next: null }),
    'POST /threads'({ id, subject, body }: Record<'id' | 'subject' | 'body', string>) {
      const thread = { id, subject, status: 'open', messages: [{ body, at: new Date() }] };
      threads.set(id, thread);
      return thread;
    },
  };
  return { routes, state: { sessions, card, referrals } };
}
