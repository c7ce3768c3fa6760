import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GoneScreen, QueryScreen, type Action } from '../../ui';
import type { CatalogueView } from './catalogue';

interface CatalogueScreenProps<Item> {
  view: CatalogueView<Item>;
  id: string;
  title: string;
  notFound: string;
  /** What to offer for a missing item, in place of going back. */
  instead?: Action;
  children: (item: Item) => ReactNode;
}

/** The screen of one item. Before it calls the item missing, it asks the server once more. */
export function CatalogueScreen<Item>(props: CatalogueScreenProps<Item>): ReactElement {
  const { view, id, title, notFound, instead, children } = props;
  const item = view.byId.get(id);
  const known = item !== undefined;
  const { data, error, fetchStatus, refetch } = view.query;

  useEffect(() => {
    if (!known) void refetch({ cancelRefetch: false });
  }, [id, known, refetch]);

  const settled = known || (fetchStatus === 'idle' && !error);
  return (
    <QueryScreen
      title={title}
      skeleton="detail"
      query={{ data: settled ? data : undefined, error, fetchStatus, refetch }}
    >
      {() =>
        known ? (
          children(item)
        ) : (
          <GoneScreen title={title} icon="search" message={notFound} action={instead} />
        )
      }
    </QueryScreen>
  );
}
