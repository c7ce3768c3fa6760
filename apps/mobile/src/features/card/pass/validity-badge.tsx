import type { CalendarDate } from '@spotset/core';
import { cardValidity } from '@spotset/core/card';
import type { ReactElement } from 'react';
import { useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { Badge } from '../../../ui';
import { useT } from '../locales';

export function ValidityBadge({ validUntil }: { validUntil: CalendarDate | null }): ReactElement {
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
      label={t('pass.validUntil', { date: format.date(validUntil) })}
    />
  );
}
