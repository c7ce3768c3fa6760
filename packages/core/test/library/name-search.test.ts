import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createNameSearch } from '../../src/library/index.ts';

const items = [
  { name: 'Assisted pull-up', tags: ['Lats', 'Machine'] },
  { name: 'Cable crunch', tags: ['Abs', 'Cable'] },
  { name: 'Cable hip abduction', tags: ['Abductors', 'Cable'] },
  { name: 'Développé couché', tags: ['Chest', 'Barbell'] },
  { name: "Farmer's carry", tags: ['Forearms', 'Dumbbell'] },
  { name: 'Lat pulldown', tags: ['Lats', 'Machine'] },
  { name: 'Leg press', tags: ['Gesäß', 'Machine'] },
  { name: 'Machine row', tags: ['Upper back', 'Machine'] },
  { name: 'Pull-up', tags: ['Lats', 'Bodyweight'] },
];
const search = createNameSearch(items, ({ tags }) => tags);
const names = (typed, among = undefined) => search(typed, among).map(({ name }) => name);

describe('the name search', () => {
  it.each(['pull up', 'PULL-UP', 'up pull', 'pullup', ' pull   ups ', 'pull–up'])(
    'finds the pull-up first for "%s"',
    (typed) => {
      expect(names(typed)).toEqual(['Pull-up', 'Assisted pull-up']);
    },
  );

  it.each([
    ['couche developpe', 'Développé couché'],
    ['LÉG', 'Leg press'],
    ['farmers', "Farmer's carry"],
    ['farmer’s', "Farmer's carry"],
    ['pull down', 'Lat pulldown'],
    ['crunches', 'Cable crunch'],
    ['presses', 'Leg press'],
    ['abs', 'Cable crunch'],
    ['gesass', 'Leg press'],
    ['barbell chest', 'Développé couché'],
  ])('finds for "%s" only %s', (typed, name) => {
    expect(names(typed)).toEqual([name]);
  });

  it('puts a match in the name before matches in the keywords', () => {
    expect(names('machine')).toEqual([
      'Machine row',
      'Assisted pull-up',
      'Lat pulldown',
      'Leg press',
    ]);
  });

  it('answers everything for no words, nothing for a wrong one, and stays among the given items', () => {
    expect(names(' - ')).toHaveLength(items.length);
    expect(names('pull zebra')).toEqual([]);
    expect(names('pull', items.slice(0, 2))).toEqual(['Assisted pull-up']);
  });

  it('keeps finding a name while its words are typed in any order, case and spacing', () => {
    const typings = fc
      .array(fc.stringMatching(/^[a-zéü]{1,8}$/), { minLength: 1, maxLength: 4 })
      .chain((words) =>
        fc.tuple(
          fc.constant(words),
          fc.shuffledSubarray(words),
          fc.constantFrom(' ', '-', '  '),
          fc.nat(40),
        ),
      );
    fc.assert(
      fc.property(typings, ([words, shuffled, separator, typedSoFar]) => {
        const item = { name: words.join('-') };
        const typed = shuffled.join(separator).toUpperCase().slice(0, typedSoFar);
        expect(createNameSearch([item])(typed)).toEqual([item]);
      }),
    );
  });
});
