import type { ReactElement, ReactNode } from 'react';
import { navigate } from '../../../shell';
import { Split, useSplit } from '../../../ui';
import { RosterPane } from './roster-screen';

interface WithRosterProps {
  children: (open: (sessionId: string) => void, selectedId: string | null) => ReactNode;
}

/** A list of sessions whose rosters open beside it, or over it on a phone. */
export function WithRoster({ children }: WithRosterProps): ReactElement {
  const split = useSplit<string>((id) => navigate('Roster', { id }));
  return (
    <Split split={split} detail={(id) => <RosterPane key={id} id={id} />}>
      {children(split.open, split.selected)}
    </Split>
  );
}
