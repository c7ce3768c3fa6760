import { z } from 'zod';
import { failsAs, textSchema } from '../index.ts';

/** The number as a `tel:` link holds it. The "(0)" of "+49 (0)30…" is not dialled. */
export function dialledNumber(phone: string): string {
  return (phone.includes('+') ? phone.replace('(0)', '') : phone).replace(/[^\d+]/g, '');
}

function isPhone(phone: string): boolean {
  return /^[\d\s+()./\p{Pd}\p{Cf}]+$/u.test(phone) && /^\+?\d{3,17}$/.test(dialledNumber(phone));
}

/** The fields by which the club and its partners are reached. Each may be left empty. */
export const addressSchema = textSchema(300, 0);

export const phoneSchema = textSchema(40, 0).refine(
  (phone) => phone === '' || isPhone(phone),
  failsAs({ code: 'invalid_phone', message: 'This is not a phone number.' }),
);

export const contactEmailSchema = textSchema(254, 0)
  .toLowerCase()
  .refine(
    (email) => email === '' || z.email().safeParse(email).success,
    failsAs({ code: 'invalid_email', message: 'This is not an e-mail address.' }),
  );

const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;

/** People type "example.com": it gets its "https://". No other scheme than http(s) passes. */
export const websiteSchema = textSchema(500, 0)
  .overwrite((site) =>
    site === '' || HAS_SCHEME.test(site)
      ? site.replace(HAS_SCHEME, (scheme) => scheme.toLowerCase())
      : `https://${site}`,
  )
  .refine(
    (site) => site === '' || z.httpUrl().safeParse(site).success,
    failsAs({ code: 'invalid_url', message: 'This is not a web address.' }),
  );
