import { cardValidity } from '@spotset/core/card';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { openLink } from '../../../shell';
import { Banner } from '../../../ui';
import { useT } from '../locales';
import { useValidUntil } from './use-valid-until';

/** From two weeks before the membership's end, and after it. */
export function EndingNotice(): ReactNode {
  const t = useT();
  const format = useFormat();
  const validUntil = useValidUntil();
  const validity = cardValidity(validUntil, useToday());
  if (validity.status === 'valid' || validUntil === null) return null;

  const date = format.date(validUntil, 'full');
  const action = {
    label: t('ending.contact'),
    onPress: () => openLink('/contact/new?topic=membership'),
  };
  if (validity.status === 'expired') {
    return (
      <Banner
        tone="bad"
        title={t('ending.ended', { date })}
        message={t('ending.renew')}
        action={action}
      />
    );
  }
  const count = validity.daysLeft;
  return (
    <Banner
      tone="wait"
      title={count === 0 ? t('ending.today') : t('ending.soon', { count })}
      message={t('ending.lastDay', { date })}
      action={action}
    />
  );
}
