import { isOver, takesPlace, type Booking } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNow, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate, openTab } from '../../../shell';
import { Badge, Card, Inline, LinkCard, Skeleton, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { ClassCover } from '../parts/class-cover';
import { bookingBadge, movedText, whereText } from '../parts/session-words';
import { useClassType } from '../parts/use-class-type';
import { upcomingBookingsQuery } from '../queries';

function BookedClass({ booking, more }: { booking: Booking; more: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { session } = booking;
  const moved = movedText(session, format, useUser().clubTimeZone);
  const where = whereText(session);
  return (
    <Card onPress={() => navigate('ClassDetail', { id: session.id })}>
      <Inline gap="md" align="start">
        <Stack gap="xs" grow>
          <Text variant="label" color="muted">
            {t('next.title')}
          </Text>
          <Text variant="heading">{session.className}</Text>
          <Text variant="row">{format.dayTime(session.startAt)}</Text>
          {where !== '' && <Text color="secondary">{where}</Text>}
        </Stack>
        <ClassCover icon={session.icon} imageUrl={useClassType(session.classTypeId)?.imageUrl} />
      </Inline>
      <Inline wrap>
        <Badge {...bookingBadge(booking)} />
        {moved !== null && <Badge tone="wait" label={moved} />}
        {more > 0 && (
          <Text variant="caption" color="muted">
            {t('next.more', { count: more })}
          </Text>
        )}
      </Inline>
    </Card>
  );
}

/** For Home: her next place or, failing that, her next queue. */
export function NextClassCard(): ReactElement {
  const t = useT();
  const now = useNow();
  const { data, error } = useQuery(upcomingBookingsQuery);
  if (!data && !error) return <Skeleton shape="cards" count={1} />;

  const ahead = data?.filter(({ session }) => !isOver(session, now)) ?? [];
  const next = ahead.find(({ status }) => takesPlace(status)) ?? ahead[0];
  if (next) return <BookedClass booking={next} more={ahead.length - 1} />;
  return (
    <LinkCard
      icon="calendar-outline"
      title={t('mine.findClass')}
      onPress={() => openTab('Classes', { tab: 'timetable' })}
    >
      <Text color="secondary">{data ? t('next.none') : t('next.unknown')}</Text>
    </LinkCard>
  );
}
