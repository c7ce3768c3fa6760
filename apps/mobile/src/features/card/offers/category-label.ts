import { foldText } from '@spotset/core';
import { partnerCategories, type Partner } from '@spotset/core/card';
import { t } from '../locales';

/** The club's own word, or else the listed category in the reader's language. */
export function categoryLabel({ category, categoryName }: Partner): string {
  return categoryName || t(`category.${category}`);
}

/** The labels in use, each once however it was spelt: the listed, the club's own, then "Other". */
export function categoriesOf(partners: readonly Partner[]): string[] {
  const rank = ({ category, categoryName }: Partner): number =>
    2 * partnerCategories.indexOf(category) + (categoryName ? 0 : 1);
  const labels = [...partners].sort((a, b) => rank(a) - rank(b)).map(categoryLabel);
  const folded = labels.map(foldText);
  return labels.filter((label, index) => folded.indexOf(foldText(label)) === index);
}
