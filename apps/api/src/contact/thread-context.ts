import type { NewThread, ThreadContext } from '@spotset/core/contact';
import type { EntityManager } from 'typeorm';
import type { MembershipEntity } from '../accounts/membership.entity.js';
import { MachineEntity } from '../library/machine.entity.js';
import { statement } from '../platform/database/statement.js';

const sessionWithId = statement<{ sessionId: string; name: string; startAt: Date }>(`
  SELECT s.id AS "sessionId", c.name, s."startAt"
  FROM class_sessions s JOIN class_types c ON c.id = s."classTypeId" WHERE s.id = $1`);

/** A class or machine that has gone since she began to write does not hold her message back. */
export async function contextOf(
  tx: EntityManager,
  { sessionId, machineId, topic }: Pick<NewThread, 'sessionId' | 'machineId' | 'topic'>,
  { validUntil }: MembershipEntity,
): Promise<ThreadContext | null> {
  const [session] = sessionId ? await sessionWithId(tx, sessionId) : [];
  if (session) return { type: 'class', ...session, startAt: session.startAt.toISOString() };
  const machine = machineId && (await tx.findOneBy(MachineEntity, { id: machineId }));
  if (machine) return { type: 'machine', machineId: machine.id, name: machine.name };
  return topic === 'membership' ? { type: 'card', validUntil } : null;
}
