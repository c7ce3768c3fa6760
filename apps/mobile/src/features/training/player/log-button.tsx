import { logSet, type NewSet } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { haptics } from '../../../device/haptics';
import { Button, motion, type ButtonProps } from '../../../ui';
import { changeWorkout } from '../running-workout';

/** A set was logged a moment ago, and no other is taken yet. */
export const useJustLogged = create<boolean>(() => false);

export function logOnce(set: NewSet): void {
  if (useJustLogged.getState()) return;
  useJustLogged.setState(true);
  changeWorkout((workout, now) => logSet(workout, set, now));
  haptics.tick();
  Keyboard.dismiss();
  // Counted from the next turn, so that slow drawing does not use the time up.
  setTimeout(() => setTimeout(() => useJustLogged.setState(false), motion.secondTapMs));
}

export function LogButton(props: ButtonProps): ReactElement {
  return <Button {...props} disabled={useJustLogged()} />;
}
