import { foldText } from '@spotset/core';
import type { Partner } from '@spotset/core/card';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow, matchesSearch, SearchField, type EmptyProps } from '../../../ui';
import { useT } from '../locales';
import { categoriesOf, categoryLabel } from './category-label';

interface PartnerFilter {
  controls: ReactNode;
  shown: Partner[] | undefined;
  /** Why the list is empty, when it is. */
  empty: EmptyProps;
}

export function usePartnerFilter(partners: Partner[] | undefined): PartnerFilter {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<string>();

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

  const categories = categoriesOf(partners);
  // The last partner of the chosen category may have left meanwhile.
  const chosen = categories.find((label) => label === picked);
  const isShown = (partner: Partner): boolean => {
    const label = categoryLabel(partner);
    const titles = partner.offers.map(({ title }) => title);
    return (
      (!chosen || foldText(label) === foldText(chosen)) &&
      matchesSearch(typed, partner.name, label, partner.address, ...titles)
    );
  };
  const showAll = (): void => {
    setTyped('');
    setPicked(undefined);
  };
  return {
    controls: (
      <>
        <SearchField label={t('partners.search')} value={typed} onChange={setTyped} />
        <ChipRow exclusive label={t('fields.category')}>
          {[undefined, ...categories].map((label) => (
            <Chip
              key={label ?? ''}
              exclusive
              label={label ?? t('category.all')}
              selected={label === chosen}
              onPress={() => setPicked(label)}
            />
          ))}
        </ChipRow>
      </>
    ),
    shown: partners.filter(isShown),
    empty: {
      icon: 'search',
      title: t('partners.noMatch'),
      action: { label: t('partners.showAll'), onPress: showAll },
    },
  };
}
