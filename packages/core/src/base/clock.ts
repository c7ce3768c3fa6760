/** The only thing that reads the time. Entries hand one to the server and to the app. */
export interface TimeSource {
  now(): Date;
}

export const systemClock: TimeSource = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
