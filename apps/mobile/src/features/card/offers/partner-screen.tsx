import type { Offer } from '@spotset/core/card';
import type { ReactElement } from 'react';
import { navigate, type ScreenProps } from '../../../shell';
import { Badge, Card, Icon, Inline, Screen, Stack, Text } from '../../../ui';
import { ContactRows } from '../../club/contact-rows';
import { useT } from '../locales';
import { categoryLabel } from './category-label';
import { PartnerLogo } from './partner-logo';
import { useOfferStanding } from './use-offer-standing';
import { useOfferWords } from './use-offer-words';
import { WithPartner } from './with-partner';

function OfferCard({ offer, partnerId }: { offer: Offer; partnerId: string }): ReactElement {
  const { tone, label } = useOfferStanding(offer);
  return (
    <Card onPress={() => navigate('Offer', { partnerId, offerId: offer.id })}>
      <Inline gap="md">
        <Stack gap="sm" grow>
          <Badge tone={tone} label={label} />
          <Text variant="heading">{offer.title}</Text>
          <Text color="muted">{useOfferWords().conditions(offer)}</Text>
        </Stack>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Inline>
    </Card>
  );
}

export function PartnerScreen({ route }: ScreenProps<'Partner'>): ReactElement {
  const t = useT();
  return (
    <WithPartner partnerId={route.params.partnerId}>
      {(partner) => (
        <Screen
          hero={<PartnerLogo partner={partner} />}
          title={partner.name}
          subtitle={categoryLabel(partner)}
        >
          {partner.offers.map((offer) => (
            <OfferCard key={offer.id} offer={offer} partnerId={partner.id} />
          ))}
          <ContactRows title={t('partners.reach')} details={partner} />
        </Screen>
      )}
    </WithPartner>
  );
}
