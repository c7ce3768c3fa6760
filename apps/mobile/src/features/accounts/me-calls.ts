import { MINUTE } from '@spotset/core';
import type { AccountDeletion, PasswordChange, ProfileChange, User } from '@spotset/core/accounts';
import { api, updateUser } from '../../data';

async function kept(answer: Promise<User>): Promise<User> {
  const user = await answer;
  await updateUser(user);
  return user;
}

export const readMe = (signal: AbortSignal): Promise<User> => kept(api.get('/me', { signal }));
export const changeProfile = (body: ProfileChange): Promise<User> => kept(api.patch('/me', body));
export const changePassword = (body: PasswordChange): Promise<User> =>
  kept(api.post('/me/password', body));
export const readMyData = (): Promise<unknown> => api.get('/me/export', { timeout: 2 * MINUTE });
export const deleteMe = (data: AccountDeletion): Promise<void> => api.delete('/me', { data });
