import {
  threadPhotoSchema,
  threadTopics,
  threadTopicSchema,
  type NewThread,
  type Thread,
  type ThreadForm,
} from '@spotset/core/contact';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { defineStored, type Stored } from '../../../data';
import { toast } from '../../../ui';
import { editDraft } from '../conversation/drafts';
import { t } from '../locales';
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

/** A thread whose answer was lost has left its text in a form. Once she sees it, that text goes. */
export function forgetArrivedDraft({ id, userId, context, subject, messages }: Thread): void {
  const first = messages.find((message) => message.id === id);
  const about = context && context.type !== 'card' ? [context] : [];
  const occasions = [{}, { userId }, ...about, ...threadTopics.map((topic) => ({ topic }))];
  for (const draft of occasions.map(newThreadDraft)) {
    const kept = draft.get();
    const sameText = kept.subject === subject && kept.body === first?.body;
    if (kept.id === id && sameText && kept.photo?.id === first?.photo?.id) draft.clear();
  }
}

/** `formId` is the thread's id, unless the draft has that of an earlier try. */
export async function sendNewThread(
  occasion: Occasion,
  values: ThreadForm,
  formId: string,
): Promise<Thread> {
  const { sessionId, machineId, userId } = occasion;
  const draft = newThreadDraft(occasion);
  const { id = formId, photo } = draft.get();
  draft.set({ ...values, id, photo });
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
  const newBody = first?.body !== values.body;
  const newPhoto = !!photo && first?.photo?.id !== photo.id;
  if (newBody && thread.subject !== values.subject) {
    draft.set({ ...values, id: randomUUID(), photo });
    return sendNewThread(occasion, values, formId);
  }
  if (newBody) editDraft(thread, { body: values.body });
  if (newPhoto) editDraft(thread, { photo });
  if (newBody || newPhoto) toast(t('unsent.firstArrived'), { tone: 'bad' });
  draft.clear();
  return thread;
}
