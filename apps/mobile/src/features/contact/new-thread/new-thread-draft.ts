import {
  threadPhotoSchema,
  threadTopicSchema,
  type NewThread,
  type Thread,
  type ThreadForm,
} from '@spotset/core/contact';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { defineStored, type Stored } from '../../../data';
import { editDraft } from '../conversation/drafts';
import { startThread } from '../thread-calls';

/** What the form was opened for. An admin names the member by `userId` and `name`. */
export interface Occasion extends Pick<NewThread, 'sessionId' | 'machineId' | 'userId'> {
  topic?: string;
  name?: string;
}

const draftSchema = z
  .object({
    /** Set at the first try, and kept for every later one. */
    id: z.string(),
    topic: threadTopicSchema,
    subject: z.string(),
    body: z.string(),
    photo: threadPhotoSchema,
  })
  .partial();
export type NewThreadDraft = z.infer<typeof draftSchema>;

const drafts = defineStored('contact.new-thread', draftSchema, {});

/** A question about one class never turns up in the form for another. */
export function newThreadDraft({
  userId,
  sessionId,
  machineId,
  topic,
}: Occasion): Stored<NewThreadDraft> {
  return drafts.of(userId ?? sessionId ?? machineId ?? topic ?? 'any');
}

export async function sendNewThread(occasion: Occasion, values: ThreadForm): Promise<Thread> {
  const { sessionId, machineId, userId } = occasion;
  const draft = newThreadDraft(occasion);
  const { id = randomUUID(), photo } = draft.get();
  draft.set({ ...draft.get(), id });
  const thread = await startThread({
    ...values,
    id,
    photoId: photo?.id,
    sessionId,
    machineId,
    userId,
  });

  // An earlier try may have arrived after all. If she has rewritten all of it since, this is a new
  // question. A smaller change waits in the thread's own draft.
  const [first] = thread.messages;
  if (first?.body !== values.body) {
    if (thread.subject !== values.subject) {
      draft.set({ ...draft.get(), id: undefined });
      return sendNewThread(occasion, values);
    }
    editDraft(thread, { body: values.body });
  }
  if (photo && first?.photo?.id !== photo.id) editDraft(thread, { photo });
  draft.clear();
  return thread;
}
