import type { SessionPlan } from '@spotset/core/training';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { saveRecord } from '../../../data/sync';
import { replace, type ScreenProps } from '../../../shell';
import { workoutSessionRecords } from '../record-types';
import { SessionBuilder } from './session-builder';
import { WithSession } from './with-session';

function OwnSessionForm({ id, plan }: { id?: string; plan?: SessionPlan }): ReactElement {
  const [recordId] = useState(() => id ?? randomUUID());
  const isCopy = !id && plan !== undefined;
  return (
    <SessionBuilder
      isNew={!id}
      plan={plan}
      onSubmit={(changed) => saveRecord(workoutSessionRecords, recordId, changed)}
      onSaved={isCopy ? () => replace('WorkoutSession', { id: recordId }) : undefined}
    />
  );
}

export function OwnSessionScreen({ route }: ScreenProps<'SessionBuilder'>): ReactElement {
  const { id, copyOf } = route.params ?? {};
  const source = id ?? copyOf;
  if (!source) return <OwnSessionForm />;
  return (
    <WithSession id={source}>
      {(session) => <OwnSessionForm id={id && session.local?.id} plan={session} />}
    </WithSession>
  );
}
