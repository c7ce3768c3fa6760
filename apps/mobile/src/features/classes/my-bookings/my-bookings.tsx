import { isOver, type Booking } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNow, usePagedList } from '../../../data';
import { openTab } from '../../../shell';
import { Chip, ChipRow, List, useStaleNotice } from '../../../ui';
import { ClashPrompt } from '../booking/clash-prompt';
import { useT } from '../locales';
import { classKeys, upcomingBookingsQuery } from '../queries';
import { PastBookingCard, UpcomingBookingCard } from './booking-card';

const periods = ['upcoming', 'past'] as const;

export function MyBookings(): ReactElement {
  const t = useT();
  const now = useNow();
  const [when, setWhen] = useState<(typeof periods)[number]>('upcoming');
  const upcoming = useQuery(upcomingBookingsQuery);
  const past = usePagedList<Booking>({
    queryKey: classKeys.bookings,
    path: '/bookings',
    params: { when: 'past' },
    enabled: when === 'past',
  });
  const query = when === 'past' ? past : upcoming;
  const staleNotice = useStaleNotice(query);
  const BookingCard = when === 'past' ? PastBookingCard : UpcomingBookingCard;

  return (
    <List
      kind="cards"
      query={query}
      items={
        when === 'past' ? past.data : upcoming.data?.filter(({ session }) => !isOver(session, now))
      }
      keyOf={(booking) => booking.id}
      renderItem={(booking) => <BookingCard booking={booking} />}
      header={
        <>
          <ChipRow label={t('mine.title')} exclusive wrap>
            {periods.map((period) => (
              <Chip
                key={period}
                exclusive
                label={t(`mine.${period}.title`)}
                selected={period === when}
                onPress={() => setWhen(period)}
              />
            ))}
          </ChipRow>
          {staleNotice}
          {when === 'upcoming' && <ClashPrompt />}
        </>
      }
      empty={{
        icon: 'calendar-outline',
        title: t(`mine.${when}.empty`),
        message: t(`mine.${when}.hint`),
        action: {
          label: t('mine.findClass'),
          onPress: () => openTab('Classes', { tab: 'timetable' }),
        },
      }}
    />
  );
}
