import { programLength } from '@spotset/core/programs';
import type { HistoryRecord } from '@spotset/core/training';
import type { ReactNode } from 'react';
import { Banner } from '../../ui';
import { useT } from './locales';
import { useOwnProgress } from './use-progress';

/** Says so if this workout was the last session of her program. */
export function ProgramComplete({ record }: { record: HistoryRecord }): ReactNode {
  const t = useT();
  const progress = useOwnProgress();
  if (progress?.enrolment.id !== record.refId) return null;
  const { program } = progress;
  if (record.programIndex !== programLength(program) - 1) return null;
  return (
    <Banner
      tone="good"
      icon="trophy-outline"
      title={t('progress.complete')}
      message={t('progress.lastSession', { name: program.name })}
    />
  );
}
