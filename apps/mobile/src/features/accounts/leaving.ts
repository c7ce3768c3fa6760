import { SECOND } from '@spotset/core';
import type { AccountDeletion } from '@spotset/core/accounts';
import { endSignIn, forgetAccount, signOutHooks } from '../../data/sign-in';
import { confirm } from '../../ui';
import { t } from './locales';
import { deleteMe } from './me-calls';
import { revokingSignIn } from './revocation';

/** A server that does not answer must not keep her from leaving. */
const LONGEST_FAREWELL = 3 * SECOND;

export async function askThenSignOut(): Promise<void> {
  const hooks = [...signOutHooks];
  const warnings = (await Promise.all(hooks.map(async ({ warning }) => warning?.()))).filter(
    Boolean,
  );
  const confirmed = await confirm({
    title: t('signOut.question'),
    message: warnings.join('\n\n') || t('signOut.message'),
    confirmLabel: t('signOut.action'),
    danger: true,
  });
  if (!confirmed) return;

  await Promise.race([
    Promise.allSettled(hooks.map(async ({ before }) => before?.())),
    new Promise((resolve) => setTimeout(resolve, LONGEST_FAREWELL)),
  ]);
  await revokingSignIn(() => endSignIn('asked'));
}

export async function deleteAccount(accountId: string, proof: AccountDeletion): Promise<void> {
  await deleteMe(proof);
  await forgetAccount(accountId);
}
