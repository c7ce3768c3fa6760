import { limitPeriods, offerInputSchema, type OfferInput } from '@spotset/core/card';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField, type Draft, type FieldBinding, type FieldSpec } from '../../../ui';
import { useT } from '../locales';
import { useOfferWords } from '../offers/use-offer-words';

type OwnControl<Values> = {
  [Name in keyof Values]: {
    type: 'custom';
    name: Name;
    render: (field: FieldBinding<Values[Name]>) => ReactNode;
  };
}[keyof Values];

/** Fields that know nothing of the form around them, so that two sets can share one. */
export type FieldSet<Values extends FieldValues> = (
  Exclude<FieldSpec<Values>, { type: 'custom' }> | OwnControl<Values> | false
)[];

/** Without a limit the count is hidden, so whatever was left in it must not be refused. */
export const offerFormSchema = z.preprocess(
  (offer: Draft<OfferInput>) => (offer.limitPer ? offer : { ...offer, limitCount: 1 }),
  offerInputSchema,
);

export const blankOffer: OfferInput = {
  title: '',
  terms: '',
  startsOn: null,
  endsOn: null,
  limitPer: null,
  limitCount: 1,
};

export function useOfferFields(): (offer: Draft<OfferInput>) => FieldSet<OfferInput> {
  const t = useT();
  const words = useOfferWords();
  const periods = (['none', ...limitPeriods] as const).map((value) => ({
    value,
    label: t(`fields.period.${value}`),
  }));

  return ({ limitPer, limitCount }) => [
    { type: 'text', name: 'title', label: t('fields.offer'), hint: t('fields.offerHint') },
    { type: 'text', name: 'terms', label: t('fields.terms'), optional: true, multiline: true },
    { type: 'date', name: 'startsOn', label: t('fields.startsOn'), optional: true },
    { type: 'date', name: 'endsOn', label: t('fields.endsOn'), optional: true },
    {
      type: 'custom',
      name: 'limitPer',
      render: ({ value, onChange }) => (
        <ChoiceField
          label={t('fields.limit')}
          options={periods}
          value={value ?? 'none'}
          onChange={(period) => onChange(period === 'none' ? null : period)}
        />
      ),
    },
    !!limitPer && {
      type: 'number',
      name: 'limitCount',
      label: t('fields.limitCount'),
      hint: limitCount ? words.limit({ limitPer, limitCount }) : undefined,
      whole: true,
    },
  ];
}
