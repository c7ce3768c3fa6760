import { createEvent } from 'ics';
import type { CalendarEntry } from './calendar-entry';
import { shareFile } from './share';

/** Downloads an iCalendar file, which every calendar opens. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  const { value, error } = createEvent({
    productId: 'Spotset',
    uid: `${entry.id}@spotset`,
    title: entry.title,
    start: entry.start.getTime(),
    startInputType: 'utc',
    end: entry.end.getTime(),
    endInputType: 'utc',
    location: entry.location,
    description: entry.notes,
  });
  if (!value) throw error;
  await shareFile({ name: `${entry.title}.ics`, mimeType: 'text/calendar', text: value });
}
