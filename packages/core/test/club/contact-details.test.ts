import { expect, it } from 'vitest';
import { dialledNumber, phoneSchema, websiteSchema } from '../../src/club/index.ts';

it.each([
  ['01 99 00 12 34', '0199001234'],
  ['+49 (0)30 / 23125-000', '+493023125000'],
  ['(020) 7946.0000', '02079460000'],
  ['\u202a+33 1 99 00 12 34\u202c', '+33199001234'],
])('takes the phone number %s and dials %s', (typed, dialled) => {
  expect(dialledNumber(phoneSchema.parse(typed))).toBe(dialled);
});

it.each(['call us', '12', '1+2345'])('refuses the phone number %s', (typed) => {
  expect(phoneSchema.safeParse(typed).success).toBe(false);
});

it.each([
  [' example.com/menu ', 'https://example.com/menu'],
  ['example.com:8080', 'https://example.com:8080'],
  ['Http://example.com', 'http://example.com'],
  ['', ''],
])('reads the website "%s" as "%s"', (typed, site) => {
  expect(websiteSchema.parse(typed)).toBe(site);
});

it.each(['javascript:alert(1)', 'tel:123', 'our shop'])('refuses the website %s', (typed) => {
  expect(websiteSchema.safeParse(typed).success).toBe(false);
});
