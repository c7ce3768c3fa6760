import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame } from '../../../ui';
import { useT } from '../locales';
import { partnerCalls } from '../offers/partner-calls';
import { WithOffer, WithPartner } from '../offers/with-partner';
import { blankOffer, offerFormSchema, useOfferFields } from './offer-fields';

export function NewOfferScreen({ route }: ScreenProps<'NewOffer'>): ReactElement {
  const t = useT();
  const fields = useOfferFields();
  return (
    <WithPartner {...route.params}>
      {(partner) => (
        <FormFrame
          title={t('admin.newOffer')}
          eyebrow={partner.name}
          schema={offerFormSchema}
          defaults={blankOffer}
          fields={fields}
          onSubmit={(offer) => partnerCalls.addOffer(partner.id, offer)}
        />
      )}
    </WithPartner>
  );
}

export function EditOfferScreen({ route }: ScreenProps<'EditOffer'>): ReactElement {
  const t = useT();
  const fields = useOfferFields();
  const removal = {
    label: t('admin.removeOffer'),
    question: { title: t('admin.removeOfferTitle'), message: t('admin.removeOfferMessage') },
    run: () => partnerCalls.removeOffer(route.params.offerId),
  };
  return (
    <WithOffer {...route.params}>
      {({ id, usedAt, ...offer }, partner) => (
        <FormFrame
          title={t('admin.editOffer')}
          eyebrow={partner.name}
          schema={offerFormSchema}
          defaults={offer}
          fields={fields}
          onSubmit={(changed) => partnerCalls.changeOffer(id, changed)}
          remove={partner.offers.length > 1 ? removal : undefined}
        />
      )}
    </WithOffer>
  );
}
