export const accountTopics = {
  /** To its owner: her profile, role or membership changed, so `GET /me` has news. */
  account: 'account',
  /** To the staff: the member list changed. */
  memberships: 'memberships',
  /** To admins: the staff changed. */
  staff: 'staff',
  /** To the admin who imports, with an `ImportProgress`. */
  importProgress: 'import-progress',
} as const;
