import { groupOf, type SessionItem } from '@spotset/core/training';
import type { ReactElement, ReactNode } from 'react';
import { IconButton, Inline, type BadgeProps } from '../../../ui';
import { ExerciseThumb } from '../../library/exercise-thumb';
import { useExercises } from '../../library/use-exercises';
import { t, useT } from '../locales';

export function supersetBadge(items: readonly SessionItem[], item: SessionItem): BadgeProps | null {
  return groupOf(items, item).length > 1
    ? { label: t('superset'), tone: 'accent', icon: 'link' }
    : null;
}

export function ItemThumb({ exerciseId }: { exerciseId: string | undefined }): ReactNode {
  const exercise = useExercises().byId.get(exerciseId ?? '');
  return exercise && <ExerciseThumb exercise={exercise} />;
}

interface MoveButtonsProps {
  name: string;
  index: number;
  count: number;
  onMove: (step: 1 | -1) => void;
}

export function MoveButtons({ name, index, count, onMove }: MoveButtonsProps): ReactElement {
  const t = useT();
  return (
    <Inline gap="none">
      <IconButton
        kind="quiet"
        icon="arrow-up"
        label={t('moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        kind="quiet"
        icon="arrow-down"
        label={t('moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </Inline>
  );
}
