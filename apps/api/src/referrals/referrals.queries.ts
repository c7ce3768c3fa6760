import type { Referral, ReferralStatus } from '@spotset/core/referrals';
import type { EntityManager } from 'typeorm';

interface ReferralFilter {
  id?: string;
  /** Only this member's, as she sees them. */
  referrerId?: string;
  status?: ReferralStatus;
  beforeSerial?: number;
  limit?: number;
}

type ReferralRow = Omit<Referral, 'createdAt'> & { serial: number; createdAt: Date };

// Not prepared: which index serves depends on the filters given.
const REFERRALS = `
  SELECT r.id, r.serial, r."referrerId", r.status, r."rewardLabel", r."createdAt",
    trim(u."firstName" || ' ' || u."lastName") AS "referrerName",
    CASE WHEN $2::uuid IS NULL OR NOT r."nameHidden"
      THEN trim(m."firstName" || ' ' || m."lastName") END AS "refereeName"
  FROM referrals r JOIN memberships m ON m.id = r."membershipId"
    LEFT JOIN users u ON u.id = r."referrerId"
  WHERE ($1::uuid IS NULL OR r.id = $1) AND ($2 IS NULL OR r."referrerId" = $2)
    AND ($3::text IS NULL OR r.status = $3) AND ($4::int IS NULL OR r.serial < $4)
  ORDER BY r.serial DESC LIMIT $5`;

/** The latest first. */
export function findReferrals(
  manager: EntityManager,
  { id, referrerId, status, beforeSerial, limit }: ReferralFilter,
): Promise<ReferralRow[]> {
  return manager.query(REFERRALS, [id, referrerId, status, beforeSerial, limit]);
}

export function viewReferral({ serial, createdAt, ...referral }: ReferralRow): Referral {
  return { ...referral, createdAt: createdAt.toISOString() };
}
