import { SECOND } from '@spotset/core';
import {
  currentExercise,
  groupOf,
  loggedSets,
  recordsBroken,
  scoreOf,
  todaysSets,
  type Workout,
} from '@spotset/core/training';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { clock } from '../../../data';
import { haptics } from '../../../device/haptics';
import { Badge, Banner, motion } from '../../../ui';
import { useT } from '../locales';
import { usePasts } from '../use-history';
import { useTrainingWords } from '../use-training-words';

const POP_FROM = 0.8;

function Pop({ at, children }: { at: number; children: ReactNode }): ReactElement {
  const scale = useSharedValue(POP_FROM);
  useEffect(() => {
    scale.set(withSpring(1, motion.spring));
    if (clock.now().getTime() - at < SECOND) haptics.success();
  }, [at, scale]);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={pop}>{children}</Animated.View>;
}

interface RecordCheerProps {
  workout: Workout;
  /** A badge, where a banner would not fit beside the rest timer. */
  brief?: boolean;
}

/** Celebrates the latest set if it broke a record, until she logs another or moves on. */
export function RecordCheer({ workout, brief }: RecordCheerProps): ReactNode {
  const t = useT();
  const words = useTrainingWords();
  const { data: pasts } = usePasts();
  const latest = loggedSets(workout).at(-1);
  const current = currentExercise(workout);
  const inView = current ? groupOf(workout.exercises, current) : [];
  if (!latest || !inView.some(({ key }) => key === latest.key)) return null;

  const { exerciseId, at } = latest;
  const sets = todaysSets(workout, exerciseId);
  const lines = recordsBroken(sets, pasts?.[exerciseId]?.bests, words.kindOf(exerciseId))
    .filter(({ set }) => set.at === at)
    .map(
      ({ measure, set }) =>
        `${t(`measure.${measure}`)} ${words.score(measure, scoreOf(set, measure))}`,
    );
  if (lines.length === 0) return null;
  const named = latest.key === current?.key ? lines : [words.nameOf(exerciseId), ...lines];
  return (
    <Pop key={at} at={at}>
      {brief ? (
        <Badge tone="wait" icon="trophy" label={t('records.new')} />
      ) : (
        <Banner tone="wait" icon="trophy" title={t('records.new')} message={named.join('\n')} />
      )}
    </Pop>
  );
}
