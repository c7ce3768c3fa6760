import { managesRoster, type SessionDetail } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { refresh, useNow, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate, Slot, type ScreenProps } from '../../../shell';
import {
  Badge,
  Button,
  Card,
  Figures,
  Inline,
  QueryScreen,
  Screen,
  Stack,
  Text,
  VideoPlayer,
} from '../../../ui';
import { mediaUrl } from '../../media/media-url';
import { useT } from '../locales';
import { ClassCover } from '../parts/class-cover';
import {
  availabilityBadge,
  bookingBadge,
  movedText,
  whenText,
  whereText,
} from '../parts/session-words';
import { useClassType } from '../parts/use-class-type';
import { useSession } from '../parts/use-session';
import { classKeys } from '../queries';
import { BookingBar } from './booking-bar';
import { OtherSessions } from './other-sessions';
import { Standing } from './standing';

function ClassDetail({ session }: { session: SessionDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const user = useUser();
  const { role, clubTimeZone } = user;
  const { description, kcal, imageUrl, videoUrl } = useClassType(session.classTypeId) ?? {};
  const moved = movedText(session, format, clubTimeZone);
  const where = whereText(session);

  const cover = (
    <ClassCover icon={session.icon} imageUrl={imageUrl} shape={videoUrl ? 'fill' : 'banner'} />
  );
  const rosterButton = managesRoster(user, session) && (
    <Button label={t('roster.title')} onPress={() => navigate('Roster', { id: session.id })} />
  );
  const figures = [
    { label: t('detail.minutes'), value: session.durationMin },
    { label: t('detail.kcal'), value: kcal ?? 0 },
    {
      label: t('detail.places', { count: session.capacity }),
      value: session.bookingRequired ? session.capacity : 0,
    },
  ];

  return (
    <Screen
      title={session.className}
      hero={
        videoUrl ? (
          <VideoPlayer source={mediaUrl(videoUrl)} title={session.className} poster={cover} />
        ) : (
          cover
        )
      }
      onRefresh={() => refresh(classKeys.all)}
      footer={role === 'member' ? <BookingBar session={session} /> : rosterButton}
    >
      <Stack gap="sm">
        <Stack gap="xxs">
          <Text variant="row">{whenText(session, format)}</Text>
          {where !== '' && <Text color="secondary">{where}</Text>}
        </Stack>
        <Inline wrap>
          {session.myBooking && <Badge {...bookingBadge(session.myBooking)} />}
          <Badge {...availabilityBadge(session, now, format)} />
          {moved !== null && <Badge tone="wait" label={moved} />}
        </Inline>
      </Stack>
      {role === 'member' && <Standing session={session} />}
      <Card padding="lg">
        <Figures kind="row" figures={figures.filter(({ value }) => value > 0)} />
      </Card>
      {!!description && <Text color="secondary">{description}</Text>}
      <Slot name="classExtras" props={{ session }} />
      <OtherSessions session={session} />
    </Screen>
  );
}

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('detail.title')} query={useSession(route.params.id)} skeleton="detail">
      {(session) => <ClassDetail key={session.id} session={session} />}
    </QueryScreen>
  );
}
