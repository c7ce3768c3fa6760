export const referralTopics = {
  /** To the referrer and to admins: a referral was made, moved on or removed. */
  changed: 'referrals.changed',
  /** To members and admins. */
  rules: 'referrals.rules',
} as const;
