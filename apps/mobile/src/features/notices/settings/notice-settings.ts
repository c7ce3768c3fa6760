import type { User } from '@spotset/core/accounts';
import {
  defaultNoticeSettings,
  type NoticeSettings,
  type NoticeSettingsChange,
  type Wishes,
} from '@spotset/core/notices';
import { queryOptions } from '@tanstack/react-query';
import { api, queryClient, takeTurns } from '../../../data';

const PATH = '/notification-settings';

export const readSettings = (): Promise<NoticeSettings> => api.get(PATH);

export const settingsQuery = queryOptions({
  queryKey: ['notices', 'settings'],
  queryFn: readSettings,
});

export function wishesOf({ notificationConsent }: User): Wishes {
  const settings = queryClient.getQueryData(settingsQuery.queryKey) ?? defaultNoticeSettings;
  return { notificationConsent, settings };
}

const inTurn = takeTurns();

/** Shows the change at once, and takes it back if the server does not get it. */
export async function changeSetting<Name extends keyof NoticeSettings>(
  name: Name,
  value: NoticeSettings[Name],
): Promise<void> {
  const { queryKey } = settingsQuery;
  const show = (change: NoticeSettingsChange): unknown =>
    queryClient.setQueryData(queryKey, (settings) => settings && { ...settings, ...change });
  const before = queryClient.getQueryData(queryKey)?.[name];
  await queryClient.cancelQueries({ queryKey });
  show({ [name]: value });
  try {
    await inTurn(() => api.patch(PATH, { [name]: value }));
  } catch (error) {
    show({ [name]: before });
    throw error;
  }
}
