import { cancelRefusal, overlappingPlaces, takesPlace } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNow } from '../../../data';
import { useFormat } from '../../../i18n';
import { Button, Card, Icon, Inline, Text, useAction } from '../../../ui';
import { useT } from '../locales';
import { namesOf } from '../parts/session-words';
import { upcomingBookingsQuery } from '../queries';
import { askAndCancel } from './ask-and-cancel';

/** A promotion or a move can leave her with two places at once. She keeps both until she chooses. */
export function ClashPrompt({ sessionId }: { sessionId?: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const upcoming = useQuery(upcomingBookingsQuery).data ?? [];
  const giveUp = useAction(askAndCancel);
  const first = upcoming.find(
    ({ status, session }) =>
      takesPlace(status) &&
      session.id === (sessionId ?? session.id) &&
      overlappingPlaces(session, upcoming).length > 0,
  );
  if (!first) return null;

  const clashing = [first, ...overlappingPlaces(first.session, upcoming)];
  const releasable = clashing.filter((booking) => !cancelRefusal(booking, now));
  return (
    <Card tone="wait" padding="lg" gap="sm" spokenLabel={t('clash.title')}>
      <Inline>
        <Icon name="git-compare-outline" color="wait" />
        <Text variant="row">{t('clash.title')}</Text>
      </Inline>
      <Text color="secondary">
        {t(releasable.length > 0 ? 'clash.choose' : 'clash.tooLate', {
          day: format.day(first.session.startAt),
          names: namesOf(clashing, format),
        })}
      </Text>
      {releasable.map((booking) => (
        <Button
          key={booking.id}
          small
          kind="secondary"
          label={t('clash.giveUp', { name: namesOf([booking], format) })}
          onPress={() => giveUp.run(booking)}
        />
      ))}
    </Card>
  );
}
