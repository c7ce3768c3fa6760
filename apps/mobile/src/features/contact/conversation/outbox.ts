import type { Thread } from '@spotset/core/contact';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { defineStored, isApiError } from '../../../data';
import { postMessage } from '../thread-calls';
import { draftOf, giveBack, isBlank, messageDraftSchema } from './drafts';

const unsentSchema = messageDraftSchema.extend({ id: z.string(), note: z.boolean() });
export type Unsent = z.infer<typeof unsentSchema>;

/** By thread. A message keeps its id here until the server has it, so no retry posts twice. */
const outboxes = defineStored('contact.outbox', z.array(unsentSchema), []);

export interface Sending {
  running?: boolean;
  /** Why the outbox is still full. */
  failure?: unknown;
  /** Why a message came back to the draft. */
  refusal?: unknown;
}

const IDLE: Sending = {};
const useSendings = create<Record<string, Sending>>(() => ({}));

export function useSending(threadId: string): Sending {
  return useSendings((all) => all[threadId] ?? IDLE);
}

export function forgetSendings(): void {
  useSendings.setState({}, true);
}

export function dropUnsent(threadId: string, id: string): void {
  const outbox = outboxes.of(threadId);
  const rest = outbox.get().filter((unsent) => unsent.id !== id);
  if (rest.length > 0) outbox.set(rest);
  else outbox.clear();
}

/** Only then is it certain that nothing was stored. */
function wasRefused(error: unknown): boolean {
  return isApiError(error) && error.status > 401 && error.status < 500;
}

async function sendInOrder(threadId: string): Promise<Sending> {
  const [unsent] = outboxes.of(threadId).get();
  if (!unsent) return IDLE;
  const { photo, ...message } = unsent;
  try {
    await postMessage(threadId, { ...message, photoId: photo?.id });
  } catch (error) {
    if (!wasRefused(error)) return { failure: error };
    giveBack(draftOf(threadId, unsent.note), unsent);
    dropUnsent(threadId, unsent.id);
    return { refusal: error };
  }
  dropUnsent(threadId, unsent.id);
  return sendInOrder(threadId);
}

export async function sendUnsent(threadId: string): Promise<void> {
  if (useSendings.getState()[threadId]?.running) return;
  useSendings.setState({ [threadId]: { running: true } });
  useSendings.setState({ [threadId]: await sendInOrder(threadId) });
}

export async function sendDraft(threadId: string, note = false): Promise<void> {
  const [draft, outbox] = [draftOf(threadId, note), outboxes.of(threadId)];
  if (isBlank(draft.get())) return;
  const { body, photo, afterId } = draft.get();
  const unsent = {
    id: randomUUID(),
    body: body.trim(),
    photo,
    note,
    afterId: note ? undefined : afterId,
  };
  outbox.set([...outbox.get(), unsent]);
  draft.clear();
  await sendUnsent(threadId);
}

/** The thread's outbox, less what turns out to have arrived although its answer was lost. */
export function useUnsent({ id: threadId, messages }: Thread): Unsent[] {
  const outbox = outboxes.of(threadId).useValue();
  const hasArrived = ({ id }: Unsent): boolean => messages.some((message) => message.id === id);
  const arrivedId = outbox.find(hasArrived)?.id;
  useEffect(() => {
    if (arrivedId) dropUnsent(threadId, arrivedId);
  }, [threadId, arrivedId]);
  return outbox.filter((unsent) => !hasArrived(unsent));
}

export function useHasUnsent(threadId: string): boolean {
  const { running } = useSending(threadId);
  return outboxes.of(threadId).useValue().length > 0 && !running;
}
