import { fullName, membershipCovers } from '@spotset/core/accounts';
import { cardErrors, type CardHolder } from '@spotset/core/card';
import type { ReactElement, ReactNode } from 'react';
import { isApiError, useToday } from '../../../data';
import { errorText, useFormat } from '../../../i18n';
import { Card, IconDisc, QueryState, Section, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { ValidityBadge } from '../pass/validity-badge';
import { useCardHolder, type Visitor } from './desk-calls';
import { DeskBooking } from './desk-booking';

interface VerdictProps {
  valid: boolean;
  title: string;
  children: ReactNode;
}

function Verdict({ valid, title, children }: VerdictProps): ReactElement {
  return (
    <Card>
      <Stack role="status" aria-live="polite" gap="sm" align="center">
        <IconDisc large tone={valid ? 'good' : 'bad'} name={valid ? 'checkmark' : 'close'} />
        <Text variant="heading" heading={2} align="center">
          {title}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}

function Holder({ holder }: { holder: CardHolder }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { validUntil, bookings } = holder;
  const valid = membershipCovers(validUntil, useToday());
  return (
    <>
      <Verdict valid={valid} title={fullName(holder)}>
        <Text color="secondary">{t('pass.number', { number: holder.memberNo })}</Text>
        <ValidityBadge validUntil={validUntil} />
        {!valid && !!validUntil && (
          <Text color="secondary">{t('desk.endedOn', { date: format.date(validUntil) })}</Text>
        )}
      </Verdict>
      <Section title={t('desk.bookings')}>
        {bookings.length === 0 && <Text color="muted">{t('desk.noBookings')}</Text>}
        {bookings.map((booking) => (
          <DeskBooking key={booking.id} booking={booking} />
        ))}
      </Section>
    </>
  );
}

export function VisitorPanel({
  visitor,
  visit,
}: {
  visitor: Visitor;
  visit: number;
}): ReactElement {
  const t = useT();
  const query = useCardHolder(visitor, visit);
  if (!query.data && isApiError(query.error, cardErrors.card_not_recognised.code)) {
    return (
      <Verdict valid={false} title={t('desk.notRecognised')}>
        <Text color="secondary" align="center">
          {errorText(query.error)}
        </Text>
      </Verdict>
    );
  }
  return (
    <QueryState query={query} skeleton="cards">
      {(holder) => <Holder holder={holder} />}
    </QueryState>
  );
}
