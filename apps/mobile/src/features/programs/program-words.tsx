import { goals, type Goal } from '@spotset/core/accounts';
import type { Program } from '@spotset/core/programs';
import { joined } from '../../i18n';
import { Cover, type RowProps } from '../../ui';
import { t as accountsText } from '../accounts/locales';
import { goalIcons } from '../accounts/profile/fields';
import { t } from './locales';

export function goalName(goal: Goal): string {
  return accountsText(`goals.${goal}`);
}

/** "8 weeks · 3× a week · For women" */
export function programSummary({ weeks, sessionsPerWeek, sex }: Program): string {
  return joined(
    t('weeks', { count: weeks }),
    t('timesAWeek', { times: sessionsPerWeek }),
    sex !== 'any' && t(`sex.${sex}`),
  );
}

export function programRow(program: Program): RowProps {
  return {
    title: program.name,
    subtitle: programSummary(program),
    leading: <Cover seed={program.id} icon={goalIcons[program.goal]} />,
  };
}

export function byGoal(programs: readonly Program[]): Program[] {
  return goals.flatMap((goal) => programs.filter((program) => program.goal === goal));
}
