import type { Exercise, Machine } from '@spotset/core/library';
import { Cover, type RowProps } from '../../ui';
import { MuscleThumb } from './exercise-thumb';
import { muscleNames } from './exercise-words';

/** A machine in a list, pictured by the muscles that its exercises work. */
export function machineRow(machine: Machine, exercises: ReadonlyMap<string, Exercise>): RowProps {
  const worked = machine.exerciseIds.flatMap((id) => exercises.get(id)?.muscleGroupIds ?? []);
  const muscles = [...new Set(worked)];
  return {
    title: machine.name,
    subtitle: muscleNames(muscles),
    leading:
      muscles.length > 0 ? (
        <MuscleThumb primary={muscles} />
      ) : (
        <Cover seed={machine.name} icon="barbell" />
      ),
  };
}
