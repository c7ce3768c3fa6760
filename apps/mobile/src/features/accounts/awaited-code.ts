import { HOUR } from '@spotset/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { clock, report, takeTurns } from '../../data';
import { secureStorage } from '../../device/secure-storage';

const AWAITED_KEY = 'spotset.awaited-code.v1';
const KEPT_FOR = HOUR;

/** What a way in must know to go on at its code step. It never holds a password. */
const awaitedSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('SignIn'), email: z.string(), memberNo: z.string().optional() }),
  z.object({ screen: z.literal('Forgot'), email: z.string(), mailed: z.boolean() }),
  z.object({
    screen: z.literal('SignUp'),
    email: z.string(),
    memberNo: z.string(),
    referralCode: z.string().optional(),
    sentTo: z.string().nullable(),
    wantsPassword: z.boolean(),
  }),
]);
export type AwaitedCode = z.infer<typeof awaitedSchema>;
const keptSchema = z.object({ awaited: awaitedSchema.nullable(), until: z.number() });

interface Waiting {
  /** Undefined until the device's storage has been read. */
  awaited?: AwaitedCode | null;
  /** The password that she chose with a sign-up. It is lost with a reload. */
  password?: string;
  /** The code that she went back from. */
  left?: AwaitedCode | null;
}

const useWaiting = create<Waiting>(() => ({}));
const inTurn = takeTurns();

async function recallAwaited(): Promise<void> {
  const text = await secureStorage.get(AWAITED_KEY);
  if (useWaiting.getState().awaited !== undefined) return;
  if (!text) return useWaiting.setState({ awaited: null });
  const kept = keptSchema.safeParse(JSON.parse(text)).data;
  if (kept && clock.now().getTime() < kept.until) useWaiting.setState({ awaited: kept.awaited });
  else setAwaitedCode(null);
}

export function setAwaitedCode(awaited: AwaitedCode | null, password?: string): void {
  useWaiting.setState({ awaited, password, left: null });
  const text = JSON.stringify({ awaited, until: clock.now().getTime() + KEPT_FOR });
  inTurn(() => secureStorage.set(AWAITED_KEY, text)).catch(report);
}

export function leaveAwaitedCode(): void {
  const { awaited, password } = useWaiting.getState();
  if (!awaited) return;
  setAwaitedCode(null, password);
  useWaiting.setState({ left: awaited });
}

/** The code that she is fetching. It outlives a reload, and a phone that ends the app meanwhile. */
export function useAwaitedCode(): Waiting {
  useEffect(() => {
    recallAwaited().catch((error: unknown) => {
      report(error);
      setAwaitedCode(null);
    });
  }, []);
  return useWaiting();
}
