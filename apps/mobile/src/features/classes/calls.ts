import type { CalendarDate } from '@spotset/core';
import type {
  AttendanceMark,
  Booking,
  BookingPolicy,
  BookingRequest,
  BookingState,
  ChangeScope,
  ClassType,
  Impact,
  NewClassType,
  NewSeries,
  NewSession,
  Roster,
  SessionChange,
  SessionDetail,
  TimetableSession,
} from '@spotset/core/classes';
import { api, type CallOptions } from '../../data';
import { readAll } from '../../data/read-all';

export const classTypeCalls = {
  list: (): Promise<ClassType[]> => readAll('/class-types'),
  add: (type: NewClassType): Promise<ClassType> => api.post('/class-types', type),
  change: (id: string, type: NewClassType): Promise<ClassType> =>
    api.patch(`/class-types/${id}`, type),
  remove: (id: string): Promise<unknown> => api.delete(`/class-types/${id}`),
};

export const sessionCalls = {
  list: (from: CalendarDate, to: CalendarDate): Promise<TimetableSession[]> =>
    readAll('/timetable', { from, to }),
  read: (id: string, options?: CallOptions): Promise<SessionDetail> =>
    api.get(`/sessions/${encodeURIComponent(id)}`, options),
  add: (session: NewSession): Promise<unknown> => api.post('/sessions', session),
  addSeries: (series: NewSeries): Promise<unknown> => api.post('/series', series),
  change: (id: string, change: SessionChange): Promise<unknown> =>
    api.patch(`/sessions/${id}`, change),
  impact: (id: string, scope: ChangeScope): Promise<Impact> =>
    api.get(`/sessions/${id}/impact`, { params: { scope } }),
};

export const bookingCalls = {
  upcoming: (): Promise<Booking[]> => readAll('/bookings', { when: 'upcoming' }),
  book: (sessionId: string, request: BookingRequest): Promise<BookingState> =>
    api.post(`/sessions/${sessionId}/bookings`, request),
  cancel: (id: string): Promise<unknown> => api.delete(`/bookings/${id}`),
  policy: (): Promise<BookingPolicy> => api.get('/booking-policy'),
  setPolicy: (policy: BookingPolicy): Promise<BookingPolicy> => api.put('/booking-policy', policy),
};

export const rosterCalls = {
  read: (sessionId: string): Promise<Roster> =>
    api.get(`/sessions/${encodeURIComponent(sessionId)}/roster`),
  addWalkIn: (sessionId: string, userId: string): Promise<BookingState> =>
    api.post(`/sessions/${sessionId}/roster`, { userId }),
  mark: (bookingId: string, status: AttendanceMark): Promise<BookingState> =>
    api.patch(`/bookings/${bookingId}`, { status }),
};
