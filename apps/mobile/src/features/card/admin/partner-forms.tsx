import {
  offerInputSchema,
  partnerCategories,
  partnerDetailsSchema,
  type PartnerDetails,
} from '@spotset/core/card';
import { useRef, type ReactElement } from 'react';
import { replace, type ScreenProps } from '../../../shell';
import { FormFrame, type Draft } from '../../../ui';
import { useT as useClubT } from '../../club/locales';
import { MediaField } from '../../media/media-field';
import { useT } from '../locales';
import { partnerCalls } from '../offers/partner-calls';
import { WithPartner } from '../offers/with-partner';
import { blankOffer, offerFormSchema, useOfferFields, type FieldSet } from './offer-fields';

const withFirstOfferSchema = partnerDetailsSchema.and(offerFormSchema);

function usePartnerFields(): (partner: Draft<PartnerDetails>) => FieldSet<PartnerDetails> {
  const t = useT();
  const clubT = useClubT();
  const categories = partnerCategories.map((value) => ({ value, label: t(`category.${value}`) }));
  return ({ category }) => [
    { type: 'text', name: 'name', label: t('fields.name') },
    { type: 'choice', name: 'category', label: t('fields.category'), options: categories },
    category === 'other' && {
      type: 'text',
      name: 'categoryName',
      label: t('fields.categoryName'),
      hint: t('fields.categoryNameHint'),
      optional: true,
    },
    {
      type: 'custom',
      name: 'logoUrl',
      render: (field) => <MediaField {...field} kind="image" label={t('fields.logo')} optional />,
    },
    { type: 'text', name: 'address', label: clubT('fields.address'), optional: true },
    { type: 'text', name: 'phone', label: clubT('fields.phone'), optional: true, kind: 'phone' },
    { type: 'text', name: 'website', label: clubT('fields.website'), optional: true, kind: 'url' },
  ];
}

/** Leads on to the partner's page, where its till gets a PIN. */
export function NewPartnerScreen(): ReactElement {
  const t = useT();
  const partnerFields = usePartnerFields();
  const offerFields = useOfferFields();
  const addedId = useRef('');
  return (
    <FormFrame
      title={t('admin.newPartner')}
      schema={withFirstOfferSchema}
      defaults={{
        name: '',
        categoryName: '',
        logoUrl: null,
        address: '',
        phone: '',
        website: '',
        ...blankOffer,
      }}
      fields={(values) => [
        ...partnerFields(values),
        { type: 'section', title: t('admin.firstOffer') },
        ...offerFields(values),
      ]}
      onSubmit={async (values) => {
        const offers = [offerInputSchema.parse(values)];
        const added = await partnerCalls.add({
          ...partnerDetailsSchema.parse(values),
          active: true,
          offers,
        });
        addedId.current = added.id;
      }}
      onSaved={() => replace('ManagePartner', { partnerId: addedId.current })}
    />
  );
}

export function EditPartnerScreen({ route }: ScreenProps<'EditPartner'>): ReactElement {
  const t = useT();
  const fields = usePartnerFields();
  return (
    <WithPartner {...route.params}>
      {({ id, active, offer, offers, ...details }) => (
        <FormFrame
          title={t('admin.editPartner')}
          schema={partnerDetailsSchema}
          defaults={details}
          fields={fields}
          onSubmit={(change) => partnerCalls.change(id, change)}
        />
      )}
    </WithPartner>
  );
}
