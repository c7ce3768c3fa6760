import { dateInZone, MINUTE } from '@spotset/core';
import type { Message } from '@spotset/core/contact';

const LONGEST_PAUSE_IN_A_RUN = 5 * MINUTE;

/** A message in its place. A run is what one person wrote in one go: it has one name and one time. */
export interface Line {
  message: Message;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

export function toLines(messages: readonly Message[], timeZone: string): Line[] {
  const sameDay = (a: Message, b: Message): boolean =>
    dateInZone(a.at, timeZone) === dateInZone(b.at, timeZone);
  const sameRun = (a: Message, b: Message): boolean =>
    a.authorId === b.authorId &&
    a.note === b.note &&
    Date.parse(b.at) - Date.parse(a.at) <= LONGEST_PAUSE_IN_A_RUN &&
    sameDay(a, b);

  return messages.map((message, index) => {
    const [before, after] = [messages[index - 1], messages[index + 1]];
    return {
      message,
      startsDay: !before || !sameDay(before, message),
      startsRun: !before || !sameRun(before, message),
      endsRun: !after || !sameRun(message, after),
    };
  });
}
