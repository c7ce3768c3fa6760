import { defineErrors } from '../index.ts';

export const cardErrors = defineErrors({
  card_not_recognised: [404, "This is not today's code of a member card."],
  last_offer: [409, 'A partner keeps at least one offer.'],
  too_many_offers: [409, 'This partner has as many offers as a partner may have.'],
});
