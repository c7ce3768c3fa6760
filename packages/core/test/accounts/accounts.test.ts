import { expect, test } from 'vitest';
import {
  logInSchema,
  mailedLinkPath,
  membershipCovers,
  newMembershipSchema,
  readMailedLink,
  renewedUntil,
} from '../../src/accounts/index.ts';

test('the last valid day counts in full', () => {
  expect(membershipCovers('2027-03-01', '2027-03-01')).toBe(true);
  expect(membershipCovers('2027-03-01', '2027-03-02')).toBe(false);
});

test.each([
  ['2027-12-31', 12, '2028-12-31'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-04-30', 1, '2027-05-31'],
  ['2027-03-10', 3, '2027-06-10'],
  ['2020-01-01', 1, '2027-04-09'],
])('on 10 March 2027, renewing %s by %i months ends on %s', (validUntil, months, until) => {
  expect(renewedUntil(validUntil, '2027-03-10', months)).toBe(until);
});

test('a mailed link reads the same in a browser and on a phone', () => {
  const link = { purpose: 'reset', token: 'abc123' } as const;
  expect(readMailedLink(`https://club.example/app/${mailedLinkPath(link)}`)).toEqual(link);
  expect(readMailedLink(`spotset://${mailedLinkPath(link)}`)).toEqual(link);
  expect(readMailedLink('https://club.example/app/link/reset')).toBeNull();
  expect(readMailedLink('https://club.example/app/link/other#abc123')).toBeNull();
});

test('a field left blank is a field left out', () => {
  expect(
    logInSchema.parse({ email: 'a@b.example', password: 'x', memberNo: ' ' }).memberNo,
  ).toBeUndefined();
  const member = { memberNo: '1', firstName: 'Al', lastName: '', validUntil: '2030-01-01' };
  expect(newMembershipSchema.parse({ ...member, email: '' }).email).toBeNull();
});
