export const contactTopics = {
  /** To the admins and, if she may know of the change, the thread's member. Data: `ThreadEvent`. */
  thread: 'contact.thread',
  /** To everyone. */
  faq: 'contact.faq',
  /** To the admins. */
  savedReplies: 'contact.saved-replies',
} as const;

export interface ThreadEvent {
  id: string;
}
