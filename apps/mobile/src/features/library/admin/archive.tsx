import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Banner, Tabs, toast, useAction, type FormFrame } from '../../../ui';
import type { Catalogue, CatalogueItem, CatalogueView } from '../catalogue';
import { t, useT } from '../locales';

/** An admin's list of what is current or what is archived. The switch appears with the archive. */
export function useShelf<Item extends CatalogueItem>({
  query,
}: Pick<CatalogueView<Item>, 'query'>): { items: Item[] | undefined; filters: ReactNode } {
  const t = useT();
  const [chosen, setChosen] = useState<'current' | 'archived'>('current');
  const hasArchive = query.data?.some(({ archived }) => archived);
  const shelf = hasArchive ? chosen : 'current';
  return {
    items: query.data?.filter(({ archived }) => archived === (shelf === 'archived')),
    filters: hasArchive && (
      <Tabs
        kind="segmented"
        value={shelf}
        onChange={setChosen}
        options={[
          { value: 'current', label: t('admin.current') },
          { value: 'archived', label: t('admin.archived') },
        ]}
      />
    ),
  };
}

export function ArchivedBanner<Item>({
  catalogue,
  id,
}: {
  catalogue: Pick<Catalogue<Item>, 'change'>;
  id: string;
}): ReactElement {
  const t = useT();
  const restore = useAction(async () => {
    await catalogue.change(id, { archived: false });
    toast(t('admin.restored'));
  });
  return (
    <Banner
      tone="wait"
      icon="archive-outline"
      message={t('admin.isArchived')}
      action={{ label: t('admin.restore'), onPress: restore.run }}
    />
  );
}

/** A form's button that archives the item. */
export function removalOf<Item extends CatalogueItem>(
  catalogue: Catalogue<Item>,
  item: Item | undefined,
  message: string,
): ComponentProps<typeof FormFrame>['remove'] {
  if (!item || item.archived) return undefined;
  return {
    label: t('admin.remove'),
    question: { title: t('admin.removeTitle', { name: item.name }), message },
    run: async () => {
      await catalogue.archive(item.id);
      toast(t('admin.removed'));
    },
  };
}
