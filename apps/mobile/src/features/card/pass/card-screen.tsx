import { membershipCovers } from '@spotset/core/accounts';
import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { refresh, useToday } from '../../../data';
import { navigate } from '../../../shell';
import { confirm, IconButton, ListScreen, Section, toast, useAction } from '../../../ui';
import { useT } from '../locales';
import { PartnerRow } from '../offers/partner-row';
import { partnersKey, usePartners } from '../offers/partner-calls';
import { usePartnerFilter } from '../offers/use-partner-filter';
import { cardKey, resetOwnCard } from './card-calls';
import { EndingNotice } from './ending-notice';
import { Pass } from './pass';
import { useValidUntil } from './use-valid-until';

function ResetButton(): ReactNode {
  const t = useT();
  const reset = useAction(async () => {
    const question = { title: t('reset.ownTitle'), message: t('reset.ownMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('reset.confirm'), danger: true }))) return;
    await resetOwnCard();
    toast(t('reset.done'));
  });
  if (!membershipCovers(useValidUntil(), useToday())) return null;
  return (
    <IconButton
      icon="refresh"
      label={t('reset.confirm')}
      disabled={reset.busy}
      onPress={reset.run}
    />
  );
}

export function CardScreen(): ReactElement {
  const t = useT();
  // She is standing at a till: the code is drawn first, and all that lies under it a moment later.
  const codeIsDrawn = useDeferredValue(true, false);
  const { data, error } = usePartners({ enabled: codeIsDrawn });
  const filter = usePartnerFilter(data);
  useEffect(() => {
    if (codeIsDrawn) void refresh(cardKey);
  }, [codeIsDrawn]);

  return (
    <ListScreen
      compact
      title={t('title')}
      actions={<ResetButton />}
      header={
        <>
          <Pass />
          <EndingNotice />
          {codeIsDrawn && (
            <>
              <Section
                title={t('partners.title')}
                action={{ label: t('used.title'), onPress: () => navigate('UsedOffers') }}
              />
              {filter.controls}
            </>
          )}
        </>
      }
      query={{ data, error, refetch: () => refresh(cardKey, partnersKey) }}
      items={codeIsDrawn ? filter.shown : []}
      keyOf={(partner) => partner.id}
      renderItem={(partner) => <PartnerRow partner={partner} />}
      empty={codeIsDrawn ? filter.empty : undefined}
    />
  );
}
