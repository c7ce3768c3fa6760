import { sample } from './routes.js';

const IMPOSSIBLE_DATES = ['2027-02-30', '2027-02-30T25:00:00Z'];

export const junk = [
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e308,
  '',
  'a\0b',
  'x'.repeat(6000),
  '99999999999999999999',
  "%_'\\",
  ...IMPOSSIBLE_DATES,
  '0000-01-01',
  '9999-12-31T23:59:59Z',
  [[]],
  { a: {} },
];

export const overlarge = {
  'too long': { text: 'x'.repeat(2 * 1024 * 1024) },
  'too deep': JSON.parse('['.repeat(17) + ']'.repeat(17)),
};

/** Some junk is a fair value for some fields. This is what no reading of the schema allows. */
function isPlainlyWrong(schema, value) {
  if (value === null || value === '' || !schema.type) return false;
  const type = Array.isArray(value) ? 'array' : typeof value;
  if (![schema.type].flat().some((wanted) => wanted.replace('integer', 'number') === type)) {
    return true;
  }
  if (type === 'number') return value === 1e308;
  return (
    schema.format === 'uuid' || (/^date/.test(schema.format) && IMPOSSIBLE_DATES.includes(value))
  );
}

/** A valid value with one of its parts, at any depth, replaced by junk. */
export function* spoiled(schema) {
  const choices = (schema.anyOf ?? schema.oneOf ?? [schema]).filter(({ type }) => type !== 'null');
  for (const value of junk) {
    yield { value, wrong: choices.every((choice) => isPlainlyWrong(choice, value)) };
  }
  for (const choice of choices) {
    const valid = sample(choice);
    if (choice.items) {
      for (const item of spoiled(choice.items)) yield { ...item, value: [item.value] };
    }
    for (const [name, inner] of Object.entries(choice.properties ?? {})) {
      for (const part of spoiled(inner)) yield { ...part, value: { ...valid, [name]: part.value } };
    }
  }
}
