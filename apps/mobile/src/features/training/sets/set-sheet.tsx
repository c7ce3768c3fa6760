import type { NewSet } from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Stack, SwitchField, useAction } from '../../../ui';
import { useT } from '../locales';
import { useTrainingWords } from '../use-training-words';
import { Stepper } from './stepper';
import { useTypedSet } from './use-typed-set';

interface SetSheetProps {
  exerciseId: string;
  /** What the fields start with. */
  set: NewSet;
  saveLabel?: string;
  onSave: (set: NewSet) => unknown;
  onDelete?: () => unknown;
  onClose: () => void;
}

/** Edits one set, or enters a new one, outside the player's own fields. */
export function SetSheet(props: SetSheetProps): ReactElement {
  const t = useT();
  const { exerciseId, set, saveLabel = t('set.save'), onSave, onDelete, onClose } = props;
  const { nameOf, kindOf } = useTrainingWords();
  const fields = useTypedSet(set, kindOf(exerciseId));
  const [warmUp, setWarmUp] = useState(set.warmUp);
  const save = useAction(async () => {
    const effort = fields.check();
    if (!effort) return;
    await onSave({ ...effort, warmUp });
    onClose();
  });
  const remove = useAction(async () => {
    await onDelete?.();
    onClose();
  });

  const footer = (
    <>
      {onDelete && <Button small kind="danger" label={t('set.delete')} onPress={remove.run} />}
      <Button label={saveLabel} busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <Sheet title={nameOf(exerciseId)} onClose={onClose} footer={footer}>
      <Stack gap="sm">
        {fields.steppers.map((stepper) => (
          <Stepper key={stepper.label} {...stepper} />
        ))}
        <SwitchField label={t('set.isWarmUp')} value={warmUp} onChange={setWarmUp} />
      </Stack>
    </Sheet>
  );
}
