export {
  CARD_ENDING_DAYS,
  cardValidity,
  isTokenCurrent,
  tillName,
  tokenDates,
  tokenOn,
} from './card-rules.ts';
export {
  CARD_PAGE_PATH,
  CARD_TOKEN_ALPHABET,
  CARD_TOKEN_LENGTH,
  cardLink,
  readCardToken,
} from './card-token.ts';
export { cardSchema, type Card, type DayToken } from './card.ts';
export { cardHolderSchema, cardScanSchema, type CardHolder, type CardScan } from './desk.ts';
export { cardErrors } from './errors.ts';
export {
  hasOfferEnded,
  leadingOffer,
  offerAvailability,
  type OfferAvailability,
  type OfferFacts,
} from './offer-rules.ts';
export {
  limitPeriods,
  offerInputSchema,
  type LimitPeriod,
  type Offer,
  type OfferInput,
} from './offer.ts';
export { categoryAfter, partnerCategories, type PartnerCategory } from './partner-category.ts';
export {
  MAX_OFFERS_A_PARTNER,
  newPartnerSchema,
  partnerChangeSchema,
  partnerDetailsSchema,
  partnerSchema,
  type NewPartner,
  type Partner,
  type PartnerChange,
  type PartnerDetails,
} from './partner.ts';
export {
  redemptionReportSchema,
  redemptionSchema,
  reportQuerySchema,
  type Redemption,
  type RedemptionReport,
  type ReportQuery,
  type ReportRow,
} from './redemption.ts';
export {
  newTillPinSchema,
  pinPauseMinutes,
  TILL_PIN_DIGITS,
  tillAccessSchema,
  type NewTillPin,
  type TillAccess,
} from './till.ts';
export { cardTopics } from './topics.ts';
