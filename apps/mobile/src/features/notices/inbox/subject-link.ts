import { announcementLink, type Announcement, type NoticeKind } from '@spotset/core/notices';

interface Subject {
  type: 'class' | 'thread' | 'program';
  id: string;
  link: string;
}

/** The record that a notice is about. */
export function subjectOf({ sessionId, threadId, programId }: Announcement): Subject | null {
  if (threadId) return { type: 'thread', id: threadId, link: `/threads/${threadId}` };
  if (programId) return { type: 'program', id: programId, link: `/programs/${programId}` };
  return sessionId ? { type: 'class', id: sessionId, link: `/sessions/${sessionId}` } : null;
}

/** Their text says more than the class's screen does. */
const readInFull: readonly NoticeKind[] = ['event', 'info', 'closure'];

/** The record whose screen tells her all that the notice does. */
export function sufficientSubject(item: Announcement): Subject | null {
  return readInFull.includes(item.kind) ? null : subjectOf(item);
}

/** Where a tap on its banner or system notification leads. */
export function tapLink(item: Announcement): string {
  return sufficientSubject(item)?.link ?? announcementLink(item.id);
}

export function giveUpLink({ id, kind }: Announcement): string | null {
  return kind === 'promotion' ? `${announcementLink(id)}?giveUp=yes` : null;
}
