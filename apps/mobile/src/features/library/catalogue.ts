import { HOUR } from '@spotset/core';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient, refresh } from '../../data';
import { readAll } from '../../data/read-all';

export interface CatalogueItem {
  id: string;
  name: string;
  archived: boolean;
}

interface Index<Item> {
  /** What the club offers today, by name. */
  offered: readonly Item[];
  /** The archived ones too, for whatever still refers to them. */
  byId: ReadonlyMap<string, Item>;
}

export interface CatalogueView<Item> extends Index<Item> {
  query: UseQueryResult<Item[]>;
}

export interface Catalogue<Item> {
  useView: () => CatalogueView<Item>;
  /** Asks the server, whatever the phone holds. */
  reread: () => Promise<Item[]>;
  add: (id: string, fields: object) => Promise<void>;
  change: (id: string, fields: object) => Promise<void>;
  archive: (id: string) => Promise<void>;
}

/** One of the club's lists that the phone keeps whole, so that all of it works offline. */
export function defineCatalogue<Item extends CatalogueItem>(
  subject: string,
  path: string,
): Catalogue<Item> {
  // Live events say when it changes, so opening a screen need not ask again.
  const options = queryOptions({
    queryKey: [subject, path],
    queryFn: () => readAll<Item>(path, { withArchived: true }),
    staleTime: HOUR,
  });
  const nothing: Item[] = [];
  const indexes = new WeakMap<Item[], Index<Item>>();

  function indexOf(items = nothing): Index<Item> {
    const index = indexes.get(items) ?? {
      offered: items.filter(({ archived }) => !archived),
      byId: new Map(items.map((item) => [item.id, item])),
    };
    indexes.set(items, index);
    return index;
  }

  function useView(): CatalogueView<Item> {
    const query = useQuery(options);
    return { ...indexOf(query.data), query };
  }

  return {
    useView,
    reread: () => queryClient.fetchQuery({ ...options, staleTime: 0 }),
    async add(id, fields) {
      await api.post(path, { ...fields, id });
      await refresh([subject]);
    },
    async change(id, fields) {
      await api.patch(`${path}/${id}`, fields);
      await refresh([subject]);
    },
    async archive(id) {
      await api.delete(`${path}/${id}`);
      await refresh([subject]);
    },
  };
}
