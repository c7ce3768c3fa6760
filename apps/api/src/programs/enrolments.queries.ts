import { indexAfter, type Enrolment } from '@spotset/core/programs';
import type { EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';

type EnrolmentRow = Omit<Enrolment, 'currentIndex'> & { doneIndexes: (number | null)[] };

const selectEnrolments = statement<EnrolmentRow>(`
  SELECT e.id, e."userId", e."programId", e."startedAt", e.active, e."assignedBy",
    assigner."firstName" AS "assignedByName",
    ARRAY(SELECT h."programIndex" FROM history_entries h
          WHERE h."userId" = e."userId" AND h."refId" = e.id) AS "doneIndexes"
  FROM enrolments e LEFT JOIN users assigner ON assigner.id = e."assignedBy"
  WHERE e."userId" = $1
    AND ($2::uuid IS NULL OR e.serial < (SELECT serial FROM enrolments WHERE id = $2))
  ORDER BY e.serial DESC LIMIT $3`);

/** The latest first, so the one that she follows now, if any, leads. */
export async function enrolmentsOf(
  manager: EntityManager,
  userId: string,
  { afterId, limit }: { afterId?: string; limit?: number } = {},
): Promise<Enrolment[]> {
  const rows = await selectEnrolments(manager, userId, afterId, limit);
  return rows.map(({ doneIndexes, ...row }) => ({ ...row, currentIndex: indexAfter(doneIndexes) }));
}
