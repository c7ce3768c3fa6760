import { expect, test } from 'vitest';
import { matchesSearch } from '../../src/ui/base/matches-search';

test.each([
  ['', true],
  ["l'etoile CAFE", true],
  ['smoothie drink', true],
  ['cafe shoes', false],
])('searching "%s" finds Café l’Étoile: %s', (typed, found) => {
  expect(matchesSearch(typed, 'Café l’Étoile', null, 'Food & drink', 'A free smoothie')).toBe(
    found,
  );
});
