import type { CalendarDate } from '@spotset/core';
import { cardValidity } from '@spotset/core/card';
import type { ReactElement } from 'react';
import { useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { Badge } from '../../../ui';
import { useT } from '../locales';

interface ValidityBadgeProps {
  validUntil: CalendarDate | null;
  /** Beside an icon or an avatar, where the whole sentence would wrap. */
  short?: boolean;
}

export function ValidityBadge({ validUntil, short }: ValidityBadgeProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { status } = cardValidity(validUntil, useToday());
  if (status === 'expired' || validUntil === null) {
    return <Badge tone="bad" icon="close-circle" label={t('pass.expired')} />;
  }
  return (
    <Badge
      tone={status === 'ending' ? 'wait' : 'good'}
      icon="checkmark-circle"
      label={t(short ? 'offer.until' : 'pass.validUntil', { date: format.date(validUntil) })}
    />
  );
}
