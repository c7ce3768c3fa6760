import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  calendarDateSchema,
  emailSchema,
  fieldErrorsOf,
  foldText,
  numberSchema,
  parseDecimal,
  pickLanguage,
  textSchema,
  wholeNumberSchema,
} from '../../src/index.ts';

test.each([
  [textSchema(5), undefined, { code: 'required' }],
  [textSchema(5), '  ', { code: 'required' }],
  [textSchema(5), 'abcdef', { code: 'too_long', params: { max: 5 } }],
  [textSchema(5), 'a\0', { code: 'invalid_value' }],
  [textSchema(5), 'a\ud83d', { code: 'invalid_value' }],
  [numberSchema(20, 300), 400, { code: 'out_of_range', params: { min: 20, max: 300 } }],
  [numberSchema(20, 300), NaN, { code: 'not_a_number' }],
  [wholeNumberSchema(1, 100), 1.5, { code: 'not_whole' }],
  [emailSchema, 'nobody', { code: 'invalid_email' }],
  [calendarDateSchema, '2027-02-30', { code: 'invalid_date' }],
  [calendarDateSchema, '0000-01-01', { code: 'invalid_date' }],
])('field fault %# has a code that the app can translate', (schema, value, fault) => {
  const { error } = z.object({ value: schema }).safeParse({ value });
  expect(fieldErrorsOf(error.issues).value).toMatchObject(fault);
});

test('emoji are text, and e-mails lose their case and outer spaces', () => {
  expect(textSchema(5).parse('💪')).toBe('💪');
  expect(emailSchema.parse(' Ana@Example.ORG ')).toBe('ana@example.org');
});

test.each([
  ['62,5', 62.5],
  [' 62.5 ', 62.5],
  [',5', 0.5],
  ['40.', 40],
  ['', NaN],
  ['1,2.5', NaN],
  ['1e3', NaN],
])('typed %j is %d', (typed, value) => expect(parseDecimal(typed)).toBe(value));

test('searches ignore case and accents', () => {
  expect(foldText('Élodie STRAßE')).toBe('elodie strasse');
});

test.each([
  [['fr-CA'], 'fr'],
  [['ja-JP', 'de_AT'], 'de'],
  [['ja'], 'en'],
])('%j speaks %s', (tags, language) => expect(pickLanguage(tags)).toBe(language));
