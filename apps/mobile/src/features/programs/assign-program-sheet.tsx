import type { User } from '@spotset/core/accounts';
import { programSuits, type Program } from '@spotset/core/programs';
import type { ReactElement } from 'react';
import { confirm, PickerSheet, toast, useAction, type Option } from '../../ui';
import { enrol } from './enrolment-calls';
import { useT } from './locales';
import { byGoal, goalName, programSummary } from './program-words';
import { usePrograms } from './use-programs';
import { readProgramUnderWay, useProgressOf } from './use-progress';

export interface Assignee {
  userId: string;
  name: string;
  /** Where it is known, the programs that suit her come first. */
  profile?: Pick<User, 'sex' | 'goal'>;
}

/** Lets a member's coach or an admin pick her program. Mount it to show it. */
export function AssignProgramSheet({
  userId,
  name,
  profile,
  onClose,
}: Assignee & { onClose: () => void }): ReactElement {
  const t = useT();
  const followed = useProgressOf(userId);
  const suits = (program: Program): boolean => !!profile && programSuits(program, profile);
  const options = byGoal(usePrograms().offered)
    .sort((a, b) => Number(suits(b)) - Number(suits(a)))
    .map((program) => ({
      value: program.id,
      label: program.name,
      detail: `${suits(program) ? t('assign.suits') : goalName(program.goal)} · ${programSummary(program)}`,
    }));

  const assign = useAction(async ({ value: programId, label }: Option<string>) => {
    const ended = await readProgramUnderWay(userId);
    if (ended?.id === programId) return onClose();
    const ending = ended ? ` ${t('detail.switchMessage', { name: ended.name })}` : '';
    const agreed = await confirm({
      title: t('assign.question', { program: label }),
      message: t('assign.message', { name }) + ending,
      confirmLabel: t('assign.confirm'),
    });
    if (!agreed) return;
    await enrol({ programId, userId });
    onClose();
    toast(t('assign.done'));
  });

  return (
    <PickerSheet
      title={t('assign.title', { name })}
      options={options}
      picked={followed?.next ? [followed.program.id] : []}
      onPick={assign.run}
      onClose={onClose}
    />
  );
}
