import { logSet, type NewSet } from '@spotset/core/training';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { haptics } from '../../../device/haptics';
import { SECOND_TAP_MS } from '../past-double-tap';
import { changeWorkout } from '../running-workout';

export interface SetLogger {
  log: (set: NewSet) => void;
  /** A set was logged a moment ago, and no other is taken yet. */
  justLogged: boolean;
}

export function useSetLogger(): SetLogger {
  // The second tap may come before the state has reached the button.
  const locked = useRef(false);
  const [justLogged, setJustLogged] = useState(false);

  useEffect(() => {
    if (!justLogged) return undefined;
    const timer = setTimeout(() => {
      locked.current = false;
      setJustLogged(false);
    }, SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [justLogged]);

  function log(set: NewSet): void {
    if (locked.current) return;
    locked.current = true;
    setJustLogged(true);
    changeWorkout((workout, now) => logSet(workout, set, now));
    haptics.tick();
    Keyboard.dismiss();
  }

  return { log, justLogged };
}
