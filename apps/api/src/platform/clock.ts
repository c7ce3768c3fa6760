import { dateInZone, type CalendarDate, type TimeSource } from '@spotset/core';

export class Clock implements TimeSource {
  constructor(
    private readonly source: TimeSource,
    /** The club's time zone. */
    readonly timeZone: string,
  ) {}

  now(): Date {
    return this.source.now();
  }

  /** Today's date at the club. */
  today(): CalendarDate {
    return dateInZone(this.now(), this.timeZone);
  }
}
