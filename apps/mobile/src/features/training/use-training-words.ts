import {
  DEFAULT_DURATION_SEC,
  fromKg,
  type Effort,
  type KindOf,
  type Measure,
  type SessionItem,
} from '@spotset/core/training';
import { useFormat } from '../../i18n';
import { useExercises } from '../library/use-exercises';
import { useT } from './locales';
import { usePreferences } from './use-preferences';

/** Training's values in her language and her unit. */
interface TrainingWords {
  nameOf: (exerciseId: string) => string;
  kindOf: KindOf;
  weight: (weightKg: number, maxDecimals?: number) => string;
  /** "40 kg × 10", "+5 kg × 8", "12 reps" or "0:45". */
  effort: (effort: Effort, exerciseId: string) => string;
  /** "3 × 10 · rest 1:30" */
  target: (item: SessionItem) => string;
  score: (measure: Measure, score: number) => string;
}

const signs = { weighted: '', timed: '', bodyweight: '+', assisted: '−' };
const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

export function useTrainingWords(): TrainingWords {
  const t = useT();
  const format = useFormat();
  const { unit } = usePreferences();
  const { byId } = useExercises();

  const kindOf: KindOf = (id) => byId.get(id)?.kind ?? 'weighted';
  const weight: TrainingWords['weight'] = (weightKg, maxDecimals) =>
    unbroken(`${format.number(fromKg(weightKg, unit), maxDecimals)} ${unit}`);

  return {
    kindOf,
    weight,
    nameOf: (id) => byId.get(id)?.name ?? t('unknownExercise'),
    effort({ weightKg, reps, durationSec }, exerciseId) {
      if (reps === null) return format.stopwatch(durationSec ?? 0);
      const sign = signs[kindOf(exerciseId)];
      if (sign && weightKg === 0) return t('reps', { count: reps });
      return unbroken(`${sign}${weight(weightKg)} × ${reps}`);
    },
    target({ exerciseId, sets, reps, durationSec, restSec }) {
      const isTimed = kindOf(exerciseId) === 'timed';
      const each = isTimed ? format.stopwatch(durationSec ?? DEFAULT_DURATION_SEC) : reps;
      return t('target.summary', { sets, each, rest: format.stopwatch(restSec) });
    },
    score(measure, score) {
      if (measure === 'longest') return format.stopwatch(score);
      if (measure === 'mostReps') return format.number(score);
      return weight(Math.abs(score), measure === 'oneRepMax' ? 1 : 2);
    },
  };
}
