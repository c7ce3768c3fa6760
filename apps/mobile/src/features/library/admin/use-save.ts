import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Catalogue, CatalogueItem } from '../catalogue';

/** Saves a form. A new item keeps one id through all tries, so a lost answer cannot add it twice. */
export function useSave<Item extends CatalogueItem>(
  catalogue: Catalogue<Item>,
  item: Item | undefined,
): (fields: object) => Promise<void> {
  const [newId] = useState(() => randomUUID());
  return (fields) => (item ? catalogue.change(item.id, fields) : catalogue.add(newId, fields));
}
