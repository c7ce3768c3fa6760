import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry } from './calendar-entry';

const FIRST_IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's own form, filled in. Unlike the newer API, this one reads no calendar. */
export async function addToCalendar({ id, start, end, ...words }: CalendarEntry): Promise<void> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({ ...words, startDate: start, endDate: end });
}
