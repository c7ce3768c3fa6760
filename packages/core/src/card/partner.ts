import { z } from 'zod';
import { addressSchema, phoneSchema, websiteSchema } from '../club/index.ts';
import { failsAs, idSchema, textSchema } from '../index.ts';
import { mediaAddressSchema } from '../media/index.ts';
import { MAX_OFFER_TITLE, offerInputSchema, offerSchema } from './offer.ts';
import { partnerCategories } from './partner-category.ts';

export const MAX_OFFERS_A_PARTNER = 10;
const MAX_CATEGORY_NAME = 40;

const fields = {
  name: textSchema(80),
  /** A listed category, or the club's own word. */
  category: textSchema(MAX_CATEGORY_NAME),
  /** The club's own word. Empty unless the category is `other`. */
  categoryName: textSchema(MAX_CATEGORY_NAME, 0),
  logoUrl: mediaAddressSchema.nullable(),
  address: addressSchema,
  phone: phoneSchema,
  website: websiteSchema,
  active: z.boolean(),
  /** The title of its leading offer; empty when all have ended. */
  offer: textSchema(MAX_OFFER_TITLE, 0),
};

export const partnerDetailsSchema = z.object(fields).omit({ active: true, offer: true });
export type PartnerDetails = z.infer<typeof partnerDetailsSchema>;

export const partnerSchema = z.object({
  id: idSchema,
  ...fields,
  category: z.enum(partnerCategories),
  /** Oldest first. Only admins are sent those that have ended. */
  offers: z.array(offerSchema),
});
export type Partner = z.infer<typeof partnerSchema>;

/** `offer` is short for `offers` with that one title. */
export const newPartnerSchema = z
  .object({
    name: fields.name,
    category: fields.category,
    categoryName: fields.categoryName.default(''),
    logoUrl: fields.logoUrl.default(null),
    address: fields.address.default(''),
    phone: fields.phone.default(''),
    website: fields.website.default(''),
    active: fields.active.default(true),
    offer: fields.offer.optional(),
    offers: z.array(offerInputSchema).min(1).max(MAX_OFFERS_A_PARTNER).optional(),
  })
  .refine(
    ({ offer, offers }) => !!offer || !!offers,
    failsAs({ code: 'required', message: 'Give `offer` or `offers`.' }, { path: ['offers'] }),
  );
export type NewPartner = z.infer<typeof newPartnerSchema>;

/** `offer` retitles the leading offer, or adds one when all have ended. */
export const partnerChangeSchema = z.object(fields).partial();
export type PartnerChange = z.infer<typeof partnerChangeSchema>;
