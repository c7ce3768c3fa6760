import type { Thread } from '@spotset/core/contact';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { defineStored, isApiError } from '../../../data';
import { postMessage } from '../thread-calls';
import { draftOf, isBlank, messageDraftSchema } from './drafts';

const unsentSchema = messageDraftSchema.extend({ id: z.string(), note: z.boolean() });
export type Unsent = z.infer<typeof unsentSchema>;

/** By thread. A message keeps its id here until the server has it, so no retry posts twice. */
const outboxes = defineStored('contact.outbox', z.array(unsentSchema), []);

interface Sending {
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

function setOutbox(threadId: string, unsent: Unsent[]): void {
  if (unsent.length > 0) outboxes.of(threadId).set(unsent);
  else outboxes.of(threadId).clear();
}

export function dropUnsent(threadId: string, id: string): void {
  const outbox = outboxes.of(threadId).get();
  setOutbox(
    threadId,
    outbox.filter((unsent) => unsent.id !== id),
  );
}

/**
 * Returns a refused message to the draft, and with it those behind it, which would otherwise
 * overtake it. A draft holds one photo, so any further one waits in the outbox by itself.
 */
function takeBack(threadId: string, { note, afterId }: Unsent): void {
  const [draft, outbox] = [draftOf(threadId, note), outboxes.of(threadId).get()];
  const parts = [...outbox.filter((unsent) => unsent.note === note), draft.get()];
  const [photo = null, ...further] = parts.flatMap((part) => part.photo ?? []);
  draft.set({ body: parts.flatMap(({ body }) => body || []).join('\n'), photo, afterId });
  setOutbox(threadId, [
    ...outbox.filter((unsent) => unsent.note !== note),
    ...further.map((photo) => ({ id: randomUUID(), body: '', photo, note })),
  ]);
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
    takeBack(threadId, unsent);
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
