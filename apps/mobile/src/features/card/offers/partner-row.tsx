import { hasOfferEnded, leadingOffer, type Partner } from '@spotset/core/card';
import type { ReactElement } from 'react';
import { useToday } from '../../../data';
import { joined } from '../../../i18n';
import { navigate } from '../../../shell';
import { Row, Text } from '../../../ui';
import { useT } from '../locales';
import { categoryLabel } from './category-label';
import { PartnerLogo } from './partner-logo';

export function PartnerRow({ partner }: { partner: Partner }): ReactElement {
  const t = useT();
  const today = useToday();
  const offer = leadingOffer(partner.offers, today);
  const others = partner.offers.filter((other) => other !== offer && !hasOfferEnded(other, today));
  return (
    <Row
      title={partner.name}
      leading={<PartnerLogo partner={partner} />}
      onPress={() => navigate('Partner', { partnerId: partner.id })}
    >
      {offer && <Text color="secondary">{offer.title}</Text>}
      <Text variant="caption" color="muted">
        {joined(
          categoryLabel(partner),
          others.length > 0 && t('partners.more', { count: others.length }),
        )}
      </Text>
    </Row>
  );
}
