export const cardTopics = {
  /** To a member: her card was reset, so the tokens on her phones are void. */
  reset: 'card.reset',
  /** To a member: a till redeemed an offer for her. Its data is the `Redemption`. */
  redeemed: 'card.redeemed',
  /** To everyone: a partner or an offer changed. */
  partners: 'card.partners',
} as const;
