import type { Booking, BookingRequest, BookingState, ClassSession } from '@spotset/core/classes';
import { refresh } from '../../../data';
import { haptics } from '../../../device/haptics';
import { currentFormat } from '../../../i18n';
import { confirm } from '../../../ui';
import { bookingCalls } from '../calls';
import { t } from '../locales';
import { namesOf } from '../parts/session-words';
import { classKeys } from '../queries';
import { applyOwnBooking } from '../session-cache';
import { heldAfter } from './lost-answer';

/** Answers as soon as the server has: the lists catch up behind the confirmation. */
export async function book(session: ClassSession, request: BookingRequest): Promise<BookingState> {
  try {
    const booking = await bookingCalls.book(session.id, request).catch(async (error: unknown) => {
      const held = await heldAfter(error, session.id);
      if (!held) throw error;
      return held;
    });
    applyOwnBooking(session.id, booking);
    haptics.success();
    return booking;
  } finally {
    void refresh(classKeys.weeks, classKeys.sessions, classKeys.bookings);
  }
}

/** Null if she decides to keep what she has. */
export async function askAndSwitch(
  session: ClassSession,
  from: readonly Booking[],
): Promise<BookingState | null> {
  const confirmed = await confirm({
    title: t('switch.title', { name: session.className }),
    message: t('switch.message', { others: namesOf(from, currentFormat()) }),
    confirmLabel: t('switch.confirm'),
    cancelLabel: t('giveUp.place.keep'),
  });
  return confirmed ? book(session, { switchFrom: from.map(({ id }) => id) }) : null;
}
