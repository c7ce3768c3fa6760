import { MINUTE } from '@spotset/core';
import { isOver, type ClassSession } from '@spotset/core/classes';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../../data';
import { Button } from '../../../ui';
import { useT } from '../locales';

/** Long enough for a coach to mark who came. */
const STAYS_IN_VIEW = 30 * MINUTE;
const FEWEST_WORTH_FOLDING = 2;

/** Folds today's finished sessions behind a button, so that what is still to come is on top. */
export function useFoldedPast<Session extends ClassSession>(
  sessions: Session[],
  enabled = true,
): { shown: Session[]; unfold: ReactNode } {
  const t = useT();
  const [unfolded, setUnfolded] = useState(false);
  const aWhileAgo = new Date(useNow().getTime() - STAYS_IN_VIEW);
  const current = sessions.filter((session) => !isOver(session, aWhileAgo));
  const count = sessions.length - current.length;
  if (!enabled || unfolded || current.length === 0 || count < FEWEST_WORTH_FOLDING) {
    return { shown: sessions, unfold: null };
  }
  const label = t('timetable.earlier', { sessions: count });
  return {
    shown: current,
    unfold: (
      <Button
        small
        kind="quiet"
        icon="chevron-down"
        label={label}
        onPress={() => setUnfolded(true)}
      />
    ),
  };
}
