import type {
  BookingState,
  SessionDetail,
  SessionPlaces,
  TimetableSession,
} from '@spotset/core/classes';
import type { Query } from '@tanstack/react-query';
import { queryClient, refresh } from '../../data';
import { classKeys, upcomingBookingsQuery } from './queries';

type Cached = TimetableSession & Partial<Pick<SessionDetail, 'chance'>>;
type Patch = (session: Cached) => Cached;

function patchQuery({ queryKey, state }: Query, patch: Patch): void {
  const data = state.data as Cached | Cached[] | undefined;
  if (!data || [data].flat().every((session) => patch(session) === session)) return;
  const patched = Array.isArray(data) ? data.map(patch) : patch(data);
  // One session's news makes the rest of the answer no fresher than it was.
  queryClient.setQueryData(queryKey, patched, { updatedAt: state.dataUpdatedAt });
  if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Changes every cached copy, and again an answer that was already on its way. */
function patchSessions(patch: Patch): void {
  for (const queryKey of [classKeys.weeks, classKeys.sessions]) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      patchQuery(query, patch);
      if (query.state.fetchStatus !== 'fetching') continue;
      query.promise?.then(
        () => patchQuery(query, patch),
        () => undefined,
      );
    }
  }
}

/** Live counts go straight into the cache: in a rush, asking again would swamp the server. */
export function applyPlaces(changes: readonly SessionPlaces[]): Promise<void> {
  const byId = new Map(changes.map((places) => [places.id, places]));
  patchSessions((session) => {
    const places = byId.get(session.id);
    if (!places) return session;
    const otherRank = !session.myBooking && places.waitlistCount !== session.waitlistCount;
    return { ...session, ...places, ...(session.chance && otherRank && { chance: null }) };
  });
  return refresh(
    ...changes.flatMap(({ id }) => [
      [...classKeys.rosters, id],
      [...classKeys.impacts, id],
    ]),
  );
}

export function applyOwnBooking(sessionId: string, myBooking: BookingState | null): void {
  patchSessions((session) => (session.id === sessionId ? { ...session, myBooking } : session));
}

interface SessionCopy {
  session: SessionDetail;
  readAt: number;
}

/** The latest that the timetable or her bookings know of a session. */
export function latestListedCopy(id: string): SessionCopy | undefined {
  const copies: SessionCopy[] = [];
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: classKeys.weeks })) {
    const session = (state.data as TimetableSession[] | undefined)?.find((one) => one.id === id);
    if (session)
      copies.push({ session: { ...session, chance: null }, readAt: state.dataUpdatedAt });
  }
  const upcoming = queryClient.getQueryState(upcomingBookingsQuery.queryKey);
  const myBooking = upcoming?.data?.find(({ sessionId }) => sessionId === id);
  if (upcoming && myBooking) {
    const session = { ...myBooking.session, myBooking, chance: myBooking.chance };
    copies.push({ session, readAt: upcoming.dataUpdatedAt });
  }
  return copies.sort((one, other) => other.readAt - one.readAt)[0];
}
