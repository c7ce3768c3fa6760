import type { SignedIn, User } from '@spotset/core/accounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { setRegion } from '../i18n/region';
import { eraseAccountRows } from './database';
import { recall, remember } from './device-memory';
import { takeTurns } from './in-turn';
import { openQueryCache } from './query-cache';
import { report } from './report';
import { openStoredValues } from './stored';

export type SignOutCause = 'asked' | 'expired' | 'deleted';

export interface SignOutHooks {
  /** What she should know before she confirms, already translated; or null. */
  warning?: () => string | null | Promise<string | null>;
  /** Runs while her calls still work. It may fail or be cut short, and an expiry skips it. */
  before?: () => Promise<unknown>;
  /** Runs after every end of a sign-in: forget her here. It must not call the server as her. */
  after?: (accountId: string, cause: SignOutCause) => unknown;
}

interface SignInState {
  signedIn: SignedIn | null;
  /** Why the last sign-in ended, for the sign-in screen to say. */
  endedBy: SignOutCause | null;
}

export const useSignIn = create<SignInState>(() => ({ signedIn: null, endedBy: null }));
export const signOutHooks = new Set<SignOutHooks>();

const inTurn = takeTurns();
let closeCache: (() => Promise<void>) | undefined;
let closeStoredValues: (() => void) | undefined;

export function currentSignIn(): SignedIn | null {
  return useSignIn.getState().signedIn;
}

export function currentUser(): User | null {
  return currentSignIn()?.user ?? null;
}

function show(signedIn: SignedIn): void {
  setRegion({ clubTimeZone: signedIn.user.clubTimeZone });
  useSignIn.setState({ signedIn: replaceEqualDeep(currentSignIn(), signedIn), endedBy: null });
}

async function close(cause: SignOutCause, accountId = currentUser()?.id): Promise<void> {
  if (accountId === undefined) return;
  const deleted = cause === 'deleted';
  const forgotten = Promise.all([
    remember(deleted ? { memberNo: '' } : { signedIn: null }),
    closeCache?.(),
  ]);
  useSignIn.setState({ signedIn: null, endedBy: cause });

  const steps = [
    () => forgotten,
    ...[...signOutHooks].map((hooks) => () => hooks.after?.(accountId, cause)),
    closeStoredValues,
    () => deleted && eraseAccountRows(accountId),
    // Last, so that an app that is closed halfway is told of the deletion again.
    () => deleted && remember({ signedIn: null }),
  ];
  for (const step of steps) await Promise.resolve().then(step).catch(report);
}

/** Opens the account's local data, and only then shows it as signed in. */
export function beginSignIn(signedIn: SignedIn): Promise<void> {
  return inTurn(async () => {
    const { id, memberNo } = signedIn.user;
    if (currentUser()?.id !== id) {
      await close('asked');
      [closeStoredValues, closeCache] = await Promise.all([
        openStoredValues(id),
        openQueryCache(id),
      ]);
    }
    await remember({ signedIn, memberNo: memberNo ?? '' });
    show(signedIn);
  });
}

export async function resumeSignIn(): Promise<void> {
  const { signedIn } = recall();
  if (signedIn) await beginSignIn(signedIn);
}

/** Takes new tokens or a changed profile for the account that is signed in. */
export async function renewSignIn(signedIn: SignedIn): Promise<void> {
  if (currentUser()?.id !== signedIn.user.id) return;
  show(signedIn);
  await remember({ signedIn });
}

export async function updateUser(user: User): Promise<void> {
  const current = currentSignIn();
  if (current) await renewSignIn({ ...current, user });
}

/** Her cache goes. Her unsent work, drafts and preferences wait for her. */
export function endSignIn(cause: 'asked' | 'expired'): Promise<void> {
  return inTurn(() => close(cause));
}

/** Erases all of a deleted account, also when its sign-in has ended a moment before. */
export function forgetAccount(accountId: string): Promise<void> {
  return inTurn(() => {
    const someoneElseIsIn = (currentUser()?.id ?? accountId) !== accountId;
    return someoneElseIsIn ? eraseAccountRows(accountId) : close('deleted', accountId);
  });
}
