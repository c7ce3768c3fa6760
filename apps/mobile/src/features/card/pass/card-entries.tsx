import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { IconButton, Inline, LinkCard, Text } from '../../../ui';
import { useT } from '../locales';
import { PartnerLogo } from '../offers/partner-logo';
import { usePartners } from '../offers/partner-calls';
import { useValidUntil } from './use-valid-until';
import { ValidityBadge } from './validity-badge';

const SHOWN_LOGOS = 4;

/** Beside Home's title. */
export function CardButton(): ReactElement {
  const t = useT();
  return <IconButton icon="qr-code-outline" label={t('title')} onPress={() => navigate('Card')} />;
}

/** In the Club tab. */
export function CardSummary(): ReactElement {
  const t = useT();
  const partners = usePartners().data ?? [];
  const count = partners.reduce((sum, partner) => sum + partner.offers.length, 0);
  const offers = count > 0 && (
    <>
      <Text color="secondary">{t('partners.summary', { count })}</Text>
      <Inline>
        {partners.slice(0, SHOWN_LOGOS).map((partner) => (
          <PartnerLogo key={partner.id} partner={partner} />
        ))}
      </Inline>
    </>
  );
  return (
    <LinkCard
      large
      icon="qr-code-outline"
      title={t('title')}
      footer={offers}
      onPress={() => navigate('Card')}
    >
      <ValidityBadge short validUntil={useValidUntil()} />
    </LinkCard>
  );
}
