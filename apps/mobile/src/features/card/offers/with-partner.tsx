import type { Offer, Partner } from '@spotset/core/card';
import type { ReactElement, ReactNode } from 'react';
import { Empty, QueryScreen, Screen, Skeleton, useClose } from '../../../ui';
import { useT } from '../locales';
import { usePartners } from './partners-api';

/** A link may be newer than the stored list, so nothing is called gone while that is being read. */
function Gone(): ReactElement {
  const t = useT();
  const close = useClose();
  return (
    <Screen title={t('partners.title')}>
      {usePartners().isFetching ? (
        <Skeleton shape="detail" />
      ) : (
        <Empty
          icon="pricetag-outline"
          title={t('partners.gone')}
          action={{ label: t('partners.goBack'), onPress: close }}
        />
      )}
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
    <QueryScreen title={t('partners.title')} query={usePartners()} skeleton="detail">
      {(partners) => {
        const partner = partners.find(({ id }) => id === partnerId);
        return partner ? children(partner) : <Gone />;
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
  return (
    <WithPartner partnerId={partnerId}>
      {(partner) => {
        const offer = partner.offers.find(({ id }) => id === offerId);
        return offer ? children(offer, partner) : <Gone />;
      }}
    </WithPartner>
  );
}
