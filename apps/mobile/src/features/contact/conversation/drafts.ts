import { threadPhotoSchema, type Thread } from '@spotset/core/contact';
import { z } from 'zod';
import { defineStored, type Stored } from '../../../data';

export const messageDraftSchema = z.object({
  body: z.string(),
  photo: threadPhotoSchema.nullable(),
  /** The thread's newest message when she began to write. */
  afterId: z.string().optional(),
});
type MessageDraft = z.infer<typeof messageDraftSchema>;

const drafts = defineStored('contact.draft', messageDraftSchema, { body: '', photo: null });

/** A note has a draft of its own, so that it can never leave as a reply. */
export function draftOf(threadId: string, note = false): Stored<MessageDraft> {
  return drafts.of(note ? `${threadId}/note` : threadId);
}

export function isBlank({ body, photo }: MessageDraft): boolean {
  return body.trim() === '' && !photo;
}

export function editDraft(
  { id, messages }: Thread,
  change: Partial<MessageDraft>,
  note = false,
): void {
  const draft = draftOf(id, note);
  const before = draft.get();
  const after = { ...before, ...(isBlank(before) && { afterId: messages.at(-1)?.id }), ...change };
  if (after.body === '' && !after.photo) draft.clear();
  else draft.set(after);
}
