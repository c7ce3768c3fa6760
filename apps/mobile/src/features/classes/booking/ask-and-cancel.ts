import type { Booking } from '@spotset/core/classes';
import { queryClient } from '../../../data';
import { currentFormat } from '../../../i18n';
import { confirm, toast } from '../../../ui';
import { bookingCalls } from '../calls';
import { t } from '../locales';
import { thenRefresh, upcomingBookingsQuery } from '../queries';
import { applyOwnBooking } from '../session-cache';
import { heldAfter } from './lost-answer';

async function cancel(id: string, sessionId: string): Promise<void> {
  try {
    await bookingCalls.cancel(id);
  } catch (error) {
    if ((await heldAfter(error, sessionId))?.id === id) throw error;
  }
}

/** Gives up a place or a queue place, after a question. Answers whether she did. */
export async function askAndCancel({
  id,
  status,
  session,
}: Pick<Booking, 'id' | 'status' | 'session'>): Promise<boolean> {
  const kind = status === 'waitlisted' ? 'queue' : 'place';
  const which = { name: session.className, when: currentFormat().dateTime(session.startAt) };
  const confirmed = await confirm({
    title: t(`giveUp.${kind}.title`),
    message: t(`giveUp.${kind}.message`, which),
    confirmLabel: t(`giveUp.${kind}.action`),
    cancelLabel: t(`giveUp.${kind}.keep`),
    danger: true,
  });
  if (!confirmed) return false;

  // Promoted while the question was open: she agreed to lose a rank, not a place.
  const latest = queryClient
    .getQueryData(upcomingBookingsQuery.queryKey)
    ?.find((one) => one.id === id);
  if (kind === 'queue' && latest?.status === 'booked') return askAndCancel(latest);

  await thenRefresh(
    cancel(id, session.id).then(() => {
      applyOwnBooking(session.id, null);
      queryClient.setQueryData(upcomingBookingsQuery.queryKey, (bookings) =>
        bookings?.filter((booking) => booking.id !== id),
      );
    }),
  );
  toast(t(`giveUp.${kind}.done`));
  return true;
}
