import type { Booking } from '@spotset/core/classes';
import { queryClient, refresh } from '../../../data';
import { currentFormat } from '../../../i18n';
import { confirm, toast } from '../../../ui';
import { bookingCalls } from '../calls';
import { t } from '../locales';
import { classKeys, upcomingBookingsQuery } from '../queries';
import { applyOwnBooking } from '../session-cache';
import { heldAfter } from './lost-answer';

/** Answers as soon as the server has: the lists catch up behind the confirmation. */
async function cancel(id: string, sessionId: string): Promise<void> {
  try {
    await bookingCalls.cancel(id).catch(async (error: unknown) => {
      if ((await heldAfter(error, sessionId))?.id === id) throw error;
    });
    applyOwnBooking(sessionId, null);
    queryClient.setQueryData(upcomingBookingsQuery.queryKey, (bookings) =>
      bookings?.filter((booking) => booking.id !== id),
    );
  } finally {
    void refresh(classKeys.all);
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

  await cancel(id, session.id);
  toast(t(`giveUp.${kind}.done`));
  return true;
}
