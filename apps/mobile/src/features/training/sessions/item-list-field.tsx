import type { Exercise } from '@spotset/core/library';
import {
  itemFor,
  MAX_EXERCISES,
  moveItem,
  removeItem,
  type SessionItem,
  type SessionPlan,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, IconButton, Inline, PastDoubleTap, Text, type AppForm } from '../../../ui';
import { ExercisePicker } from '../../library/exercise-picker';
import { useT } from '../locales';
import { useTrainingWords } from '../use-training-words';
import { MoveButtons } from './item-parts';
import { TargetFields } from './target-fields';

type Rearrangement = (items: SessionItem[], item: SessionItem) => SessionItem[];

export function ItemListField({ form }: { form: AppForm<SessionPlan> }): ReactElement {
  const t = useT();
  const { nameOf } = useTrainingWords();
  const { fields, append, replace } = useFieldArray({ control: form.control, name: 'items' });
  const [picking, setPicking] = useState(false);

  function rearrange(index: number, change: Rearrangement): void {
    replace(change(form.getValues('items'), form.getValues(`items.${index}`)));
  }
  const add = (exercises: readonly Exercise[]): void =>
    append(exercises.map(itemFor), { shouldFocus: false });

  return (
    <PastDoubleTap gap="md" layout={fields.length}>
      {fields.map(({ id, exerciseId }, index) => (
        <Card key={id} padding="lg" gap="sm" spokenLabel={nameOf(exerciseId)}>
          <Inline gap="none">
            <Text variant="row" grow>
              {nameOf(exerciseId)}
            </Text>
            <MoveButtons
              name={nameOf(exerciseId)}
              index={index}
              count={fields.length}
              onMove={(step) => rearrange(index, (items, item) => moveItem(items, item, step))}
            />
            <IconButton
              kind="quiet"
              icon="trash-outline"
              label={t('builder.remove', { name: nameOf(exerciseId) })}
              onPress={() => rearrange(index, removeItem)}
            />
          </Inline>
          <TargetFields form={form} index={index} isLast={index === fields.length - 1} />
        </Card>
      ))}
      {fields.length < MAX_EXERCISES && (
        <Button
          kind="secondary"
          icon="add"
          label={t('addExercises')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && <ExercisePicker multiple onPick={add} onClose={() => setPicking(false)} />}
    </PastDoubleTap>
  );
}
