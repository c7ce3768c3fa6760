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
import { Banner, motion } from '../../../ui';
import { useT } from '../locales';
import { usePasts } from '../use-history';
import { useTrainingWords } from '../use-training-words';

const POP_FROM = 0.8;

function Cheer({
  at,
  title,
  message,
}: {
  at: number;
  title: string;
  message: string;
}): ReactElement {
  const scale = useSharedValue(POP_FROM);
  useEffect(() => {
    scale.set(withSpring(1, motion.spring));
    if (clock.now().getTime() - at < SECOND) haptics.success();
  }, [at, scale]);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={pop}>
      <Banner tone="wait" icon="trophy" title={title} message={message} />
    </Animated.View>
  );
}

/** Celebrates the latest set if it broke a record, until she logs another or moves on. */
export function RecordCheer({ workout }: { workout: Workout }): ReactNode {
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
  return <Cheer key={at} at={at} title={t('records.new')} message={named.join('\n')} />;
}
