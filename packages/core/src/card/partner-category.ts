import { listedOrOwn } from '../index.ts';

export const partnerCategories = [
  'food',
  'sport',
  'health',
  'beauty',
  'shopping',
  'leisure',
  'services',
  'other',
] as const;
export type PartnerCategory = (typeof partnerCategories)[number];

interface Categorised {
  category: PartnerCategory;
  categoryName: string;
}

/** An app that knows only the list sends `other` back without its name, which therefore stays. */
export function categoryAfter(
  sent: { category?: string; categoryName?: string },
  before: Categorised = { category: 'other', categoryName: '' },
): Categorised {
  const { category = before.category, categoryName = before.categoryName } = sent;
  const [listed, name] = listedOrOwn(partnerCategories, category, categoryName);
  return { category: listed, categoryName: name };
}
