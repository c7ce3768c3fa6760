import type { CoachedMember } from '@spotset/core/assessment';
import { goalName } from '../../programs/program-words';
import { t } from '../locales';

/** What stands under a member's name. */
export function memberLine({ userId, memberNo, goal }: CoachedMember): string {
  const about = userId ? goal && goalName(goal) : t('coach.noAccount');
  return [t('coach.number', { memberNo }), about].filter(Boolean).join(' · ');
}
