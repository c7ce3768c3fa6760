import { bookingAction, type BookingState, type SessionDetail } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNow, useOnline, useUser } from '../../../data';
import { errorCodeText, useFormat } from '../../../i18n';
import { Banner, Button, PastDoubleTap, Text, useAction } from '../../../ui';
import { askAndCancel } from '../booking/ask-and-cancel';
import { askAndSwitch, book } from '../booking/book';
import { BookedPanel } from '../booking/booked-panel';
import { bookingPolicyQuery, upcomingBookingsQuery } from '../queries';
import { describeAction } from './describe-action';

/** The class's one button. It says what a tap will do, or why nothing can be done. */
export function BookingBar({ session }: { session: SessionDetail }): ReactElement {
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const { membershipValidUntil, clubTimeZone } = useUser();
  const [made, setMade] = useState<BookingState | null>(null);
  const { myBooking } = session;
  const action = bookingAction({
    session,
    myBooking,
    upcoming: useQuery(upcomingBookingsQuery).data ?? [],
    maxUpcomingBookings: useQuery(bookingPolicyQuery).data?.maxUpcomingBookings ?? null,
    membershipValidUntil,
    now,
    timeZone: clubTimeZone,
  });

  const act = useAction(async () => {
    if (myBooking) await askAndCancel({ ...myBooking, session });
    else if (action.kind === 'switch') setMade(await askAndSwitch(session, action.from));
    else setMade(await book(session, { waitlist: action.kind === 'join_waitlist' }));
  });
  const { note, ...button } = describeAction(action, session, now, format);

  return (
    <>
      {!online && !button.disabled ? (
        <Banner tone="wait" icon="cloud-offline-outline" message={errorCodeText('offline')} />
      ) : (
        !!note && (
          <Text variant="caption" color="secondary" align="center">
            {note}
          </Text>
        )
      )}
      <PastDoubleTap layout={`${action.kind} ${made?.id}`}>
        <Button {...button} busy={act.busy} onPress={act.run} />
      </PastDoubleTap>
      {myBooking && myBooking.id === made?.id && (
        <BookedPanel session={session} booking={myBooking} onClose={() => setMade(null)} />
      )}
    </>
  );
}
