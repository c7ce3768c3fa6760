import type { Offer, Partner } from '@spotset/core/card';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { Banner, Screen, Section, Text } from '../../../ui';
import { useT } from '../locales';
import { EndingNotice } from '../pass/ending-notice';
import { Pass } from '../pass/pass';
import { useOfferStanding } from './use-offer-standing';
import { useOfferWords } from './use-offer-words';
import { WithOffer } from './with-partner';

function OfferPage({ offer, partner }: { offer: Offer; partner: Partner }): ReactElement {
  const t = useT();
  const { tone, label, detail } = useOfferStanding(offer);
  return (
    <Screen compact title={partner.name}>
      <Text variant="heading" heading={2}>
        {offer.title}
      </Text>
      <Banner tone={tone} title={label} message={detail} />
      <Pass />
      <EndingNotice />
      <Section title={t('fields.terms')} gap="sm">
        <Text variant="bodyStrong">{useOfferWords().conditions(offer)}</Text>
        {!!offer.terms && <Text color="secondary">{offer.terms}</Text>}
      </Section>
    </Screen>
  );
}

export function OfferScreen({ route }: ScreenProps<'Offer'>): ReactElement {
  return (
    <WithOffer {...route.params}>
      {(offer, partner) => <OfferPage offer={offer} partner={partner} />}
    </WithOffer>
  );
}
