import type { Offer, Partner } from '@spotset/core/card';
import type { ReactElement, ReactNode } from 'react';
import { GoneScreen, QueryScreen, Screen, Skeleton } from '../../../ui';
import { useT } from '../locales';
import { usePartners } from './partner-calls';

/** A link may be newer than the stored list, so nothing is called gone while that is being read. */
function Gone({ message }: { message: string }): ReactElement {
  const t = useT();
  const title = t('partners.title');
  if (!usePartners().isFetching) {
    return <GoneScreen title={title} icon="pricetag-outline" message={message} />;
  }
  return (
    <Screen title={title}>
      <Skeleton shape="cards" />
    </Screen>
  );
}

interface WithPartnerProps {
  partnerId: string;
  children: (partner: Partner) => ReactNode;
}

export function WithPartner({ partnerId, children }: WithPartnerProps): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('partners.title')} query={usePartners()} skeleton="cards">
      {(partners) => {
        const partner = partners.find(({ id }) => id === partnerId);
        return partner ? children(partner) : <Gone message={t('partners.gone')} />;
      }}
    </QueryScreen>
  );
}

interface WithOfferProps {
  partnerId: string;
  offerId: string;
  children: (offer: Offer, partner: Partner) => ReactNode;
}

export function WithOffer({ partnerId, offerId, children }: WithOfferProps): ReactElement {
  const t = useT();
  return (
    <WithPartner partnerId={partnerId}>
      {(partner) => {
        const offer = partner.offers.find(({ id }) => id === offerId);
        return offer ? children(offer, partner) : <Gone message={t('offer.gone')} />;
      }}
    </WithPartner>
  );
}
