import { z } from 'zod';
import { addressSchema, phoneSchema, websiteSchema } from '../club/index.ts';
import { foldText, idSchema, textSchema } from '../index.ts';
import { mediaAddressSchema } from '../media/index.ts';
import { offerInputSchema, offerSchema } from './offer.ts';

export const MAX_OFFERS_A_PARTNER = 10;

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
const partnerCategorySchema = z.enum(partnerCategories);
export type PartnerCategory = z.infer<typeof partnerCategorySchema>;

const fields = {
  name: textSchema(80),
  category: partnerCategorySchema,
  logoUrl: mediaAddressSchema.nullable(),
  address: addressSchema,
  phone: phoneSchema,
  website: websiteSchema,
  active: z.boolean(),
};

export const partnerDetailsSchema = z.object(fields);
export type PartnerDetails = z.infer<typeof partnerDetailsSchema>;

export const partnerSchema = partnerDetailsSchema.extend({
  id: idSchema,
  /** The title of its leading offer; empty when all have ended. */
  offer: z.string(),
  /** Oldest first. Only admins are sent those that have ended. */
  offers: z.array(offerSchema),
});
export type Partner = z.infer<typeof partnerSchema>;

export const newPartnerSchema = z.object({
  name: fields.name,
  category: fields.category,
  logoUrl: fields.logoUrl.default(null),
  address: fields.address.default(''),
  phone: fields.phone.default(''),
  website: fields.website.default(''),
  active: fields.active.default(true),
  offers: z.array(offerInputSchema).min(1).max(MAX_OFFERS_A_PARTNER),
});
export type NewPartner = z.infer<typeof newPartnerSchema>;

export const partnerChangeSchema = partnerDetailsSchema.partial();
export type PartnerChange = z.infer<typeof partnerChangeSchema>;

/** Every typed word must occur in the partner's name, category, address or one of its offers. */
export function partnerMatches(partner: Partner, typed: string, categoryName: string): boolean {
  const titles = partner.offers.map(({ title }) => title);
  const searchable = (text: string): string => foldText(text).replace(/['’]/g, '');
  const text = searchable([partner.name, categoryName, partner.address, ...titles].join(' '));
  return searchable(typed)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
