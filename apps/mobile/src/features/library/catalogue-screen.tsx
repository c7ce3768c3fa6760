import { useEffect, type ReactElement, type ReactNode } from 'react';
import { goBack } from '../../shell';
import { Empty, QueryScreen, Screen, type Action } from '../../ui';
import type { CatalogueView } from './catalogue';
import { useT } from './locales';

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
  const t = useT();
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
          <Screen title={title}>
            <Empty
              icon="search"
              title={notFound}
              action={instead ?? { label: t('goBack'), onPress: goBack }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
