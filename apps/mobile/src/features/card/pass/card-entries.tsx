import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Card, Divider, Icon, IconButton, IconDisc, Inline, Stack, Text } from '../../../ui';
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
  return (
    <Card gap="lg" onPress={() => navigate('Card')}>
      <Inline gap="md">
        <IconDisc tone="accent" name="qr-code-outline" />
        <Stack gap="xs" grow>
          <Text variant="heading">{t('title')}</Text>
          <ValidityBadge validUntil={useValidUntil()} />
        </Stack>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Inline>
      {count > 0 && (
        <>
          <Divider />
          <Text color="secondary">{t('partners.summary', { count })}</Text>
          <Inline>
            {partners.slice(0, SHOWN_LOGOS).map((partner) => (
              <PartnerLogo key={partner.id} partner={partner} />
            ))}
          </Inline>
        </>
      )}
    </Card>
  );
}
