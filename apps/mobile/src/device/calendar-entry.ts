export interface CalendarEntry {
  /** Adding the same id again replaces the entry, where the calendar can. */
  id: string;
  title: string;
  start: Date;
  end: Date;
  location: string;
  notes: string;
}
