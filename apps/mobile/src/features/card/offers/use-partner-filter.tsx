import {
  partnerCategories,
  partnerMatches,
  type Partner,
  type PartnerCategory,
} from '@spotset/core/card';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow, SearchField, type EmptyProps } from '../../../ui';
import { useT } from '../locales';

interface PartnerFilter {
  controls: ReactNode;
  shown: Partner[] | undefined;
  /** Why the list is empty, when it is. */
  empty: EmptyProps;
}

export function usePartnerFilter(partners: Partner[] | undefined): PartnerFilter {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<PartnerCategory | 'all'>('all');

  if (!partners?.length) {
    return {
      controls: null,
      shown: partners,
      empty: {
        icon: 'pricetags-outline',
        title: t('partners.emptyTitle'),
        message: t('partners.emptyMessage'),
      },
    };
  }

  const categories = partnerCategories.filter(
    (category) => category === chosen || partners.some((partner) => partner.category === category),
  );
  const showAll = (): void => {
    setTyped('');
    setChosen('all');
  };
  return {
    controls: (
      <>
        <SearchField label={t('partners.search')} value={typed} onChange={setTyped} />
        <ChipRow exclusive label={t('fields.category')}>
          {(['all', ...categories] as const).map((category) => (
            <Chip
              key={category}
              exclusive
              label={t(`category.${category}`)}
              selected={category === chosen}
              onPress={() => setChosen(category)}
            />
          ))}
        </ChipRow>
      </>
    ),
    shown: partners.filter(
      (partner) =>
        (chosen === 'all' || partner.category === chosen) &&
        partnerMatches(partner, typed, t(`category.${partner.category}`)),
    ),
    empty: {
      icon: 'search',
      title: t('partners.noMatch'),
      action: { label: t('partners.showAll'), onPress: showAll },
    },
  };
}
