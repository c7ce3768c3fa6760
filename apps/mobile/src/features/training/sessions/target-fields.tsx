import type { SessionPlan } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { FieldPair, FormNumber, FormSwitch, type AppForm } from '../../../ui';
import { useT } from '../locales';
import { useTrainingWords } from '../use-training-words';

interface TargetFieldsProps {
  form: AppForm<SessionPlan>;
  index: number;
  isLast: boolean;
}

export function TargetFields({ form, index, isLast }: TargetFieldsProps): ReactElement {
  const t = useT();
  const item = `items.${index}` as const;
  const isTimed = useTrainingWords().kindOf(form.getValues(`${item}.exerciseId`)) === 'timed';
  return (
    <>
      <FieldPair>
        {(['sets', isTimed ? 'durationSec' : 'reps', 'restSec'] as const).map((field) => (
          <FormNumber
            key={field}
            whole
            form={form}
            name={`${item}.${field}`}
            label={t(`target.${field}`)}
          />
        ))}
      </FieldPair>
      {!isLast && (
        <FormSwitch form={form} name={`${item}.supersetWithNext`} label={t('target.superset')} />
      )}
    </>
  );
}
