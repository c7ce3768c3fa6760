import type { ThreadTopic } from '@spotset/core/contact';
import type { ReactNode } from 'react';
import { useUser } from '../../../data';
import { useSession } from '../../classes/parts/use-session';
import { useMachines } from '../../library/use-machines';
import { ContextCard } from '../context-card';
import type { Occasion } from './new-thread-draft';

function ClassContext({ sessionId }: { sessionId: string }): ReactNode {
  const session = useSession(sessionId).data;
  if (!session) return null;
  const { className: name, startAt } = session;
  return <ContextCard context={{ type: 'class', sessionId, name, startAt }} />;
}

function MachineContext({ machineId }: { machineId: string }): ReactNode {
  const machine = useMachines().byId.get(machineId);
  return machine && <ContextCard context={{ type: 'machine', machineId, name: machine.name }} />;
}

/** What the desk will see beside her message. */
export function AttachedContext({
  occasion,
  topic,
}: {
  occasion: Occasion;
  topic: ThreadTopic;
}): ReactNode {
  const validUntil = useUser().membershipValidUntil;
  if (occasion.sessionId) return <ClassContext sessionId={occasion.sessionId} />;
  if (occasion.machineId) return <MachineContext machineId={occasion.machineId} />;
  if (topic !== 'membership' || !validUntil) return null;
  return <ContextCard context={{ type: 'card', validUntil }} />;
}
