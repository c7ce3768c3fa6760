import { useQuery } from '@tanstack/react-query';
import { useToday, useUser } from '../../data';
import { bookingPolicyQuery, classTypesQuery, upcomingBookingsQuery } from './queries';
import { useFortnight } from './timetable/use-fortnight';

/** Has the timetable and her bookings on the phone before she loses the network. */
export function KeepClassesCached(): null {
  const enabled = useUser().role === 'member';
  useFortnight(useToday());
  useQuery(classTypesQuery);
  useQuery({ ...upcomingBookingsQuery, enabled });
  useQuery({ ...bookingPolicyQuery, enabled });
  return null;
}
