import type { Role } from '../accounts/index.ts';
import { SECOND } from '../index.ts';
import type { Message, Side } from './message.ts';
import type { ThreadStatus } from './thread.ts';

/** What a thread's messages have made of it. Notes have no part in it. */
export interface ThreadState {
  status: ThreadStatus;
  waitingSince: Date | null;
  /** Whether the desk has been reminded of this wait. */
  reminded: boolean;
  messageCount: number;
  lastMessageAt: Date;
  memberSeen: number;
  deskSeen: number;
  firstReplySec: number | null;
}

type Wait = Pick<ThreadState, 'status' | 'waitingSince' | 'reminded'>;

export function sideOf({ role }: { role: Role }): Side {
  return role === 'member' ? 'member' : 'desk';
}

/** A wait runs from her first unanswered message: writing again costs her no place in the queue. */
export function withStatus(thread: Wait, status: ThreadStatus, now: Date): Wait {
  if (status !== 'open') return { status, waitingSince: null, reminded: false };
  return { status, waitingSince: thread.waitingSince ?? now, reminded: thread.reminded };
}

export function afterMessage(
  thread: ThreadState & { startedBy: Side; createdAt: Date },
  side: Side,
  now: Date,
): ThreadState {
  const messageCount = thread.messageCount + 1;
  const seenBy = (reader: Side, seen: number): number =>
    reader === side && seen === thread.messageCount ? messageCount : seen;
  const replySec =
    side === 'desk' && thread.startedBy === 'member'
      ? Math.round((now.getTime() - thread.createdAt.getTime()) / SECOND)
      : null;
  return {
    ...withStatus(thread, side === 'member' ? 'open' : 'answered', now),
    messageCount,
    lastMessageAt: now,
    memberSeen: seenBy('member', thread.memberSeen),
    deskSeen: seenBy('desk', thread.deskSeen),
    firstReplySec: thread.firstReplySec ?? replySec,
  };
}

/** What others wrote after that message. If it is older than all of these, all are new. */
export function writtenSince(
  messages: readonly Message[],
  afterId: string,
  readerId: string,
): Message[] {
  return messages
    .slice(messages.findIndex(({ id }) => id === afterId) + 1)
    .filter(({ authorId }) => authorId !== readerId);
}
