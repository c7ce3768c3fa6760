import type { CoachedMember } from '@spotset/core/assessment';
import { joined } from '../../../i18n';
import { goalName } from '../../programs/program-words';
import { t } from '../locales';

/** What stands under a member's name. */
export function memberLine({ userId, memberNo, goal }: CoachedMember): string {
  const about = userId ? goal && goalName(goal) : t('coach.noAccount');
  return joined(t('coach.number', { memberNo }), about);
}
