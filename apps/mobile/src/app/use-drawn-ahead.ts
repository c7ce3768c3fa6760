import { useNavigation } from '@react-navigation/native';
import { SECOND } from '@spotset/core';
import { useEffect, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';
import { queryClient } from '../data';
import { holdReads } from '../data/held-reads';
import { useCountUp } from './use-count-up';

/** Someone who keeps typing can put the tabs off for long. */
const LONGEST_PRECEDENCE = 1.5 * SECOND;

/** False while the tabs are being drawn, which other work would hold up. */
export const useMayWork = create<boolean>(() => false);

function hasKeptAnswers(): boolean {
  return queryClient
    .getQueryCache()
    .getAll()
    .some(({ state }) => state.data !== undefined);
}

/** The tabs go first, while she is on them and the phone has something to draw them from. */
function usePrecedence(drawing: boolean): void {
  const navigation = useNavigation();
  const [wanted, setWanted] = useState(() => navigation.isFocused() && hasKeptAnswers());
  const precedes = wanted && drawing;

  // The screens' first reads start in plain effects, and so after this one.
  useLayoutEffect(() => {
    if (!precedes) return undefined;
    const giveWay = (): void => setWanted(false);
    const timer = setTimeout(giveWay, LONGEST_PRECEDENCE);
    const stops = [holdReads(), navigation.addListener('blur', giveWay), () => clearTimeout(timer)];
    return () => stops.forEach((stop) => stop());
  }, [precedes, navigation]);

  useEffect(() => {
    useMayWork.setState(!precedes);
    return () => useMayWork.setState(false);
  }, [precedes]);
}

/** Whether the tab in that place is to be drawn before she opens it. They follow one by one. */
export function useDrawnAhead(tabCount: number): (index: number) => boolean {
  // The second tab is the one that people rush to, and is drawn before a finger can get there.
  const firm = useNavigation().isFocused() ? 1 : 0;
  const reached = useCountUp(tabCount - 1, { firm, oncePainted: true });
  usePrecedence(reached < tabCount - 1);
  // The first step takes two tabs, since she is nearly always on the first already.
  return (index) => reached > 0 && index <= reached;
}
