import type { Page } from '@spotset/core';
import type { Follow } from '@spotset/core/notices';
import { queryOptions } from '@tanstack/react-query';
import { api, refresh } from '../../../data';
import type { Format } from '../../../i18n';
import { t } from '../locales';

export const followsQuery = queryOptions({
  queryKey: ['notices', 'follows'],
  queryFn: async () => (await api.get<Page<Follow>>('/follows')).items,
});

export async function setFollowing({ id, weekly }: Follow, following: boolean): Promise<void> {
  const path = `/${weekly ? 'series' : 'class-types'}/${id}/follow`;
  await (following ? api.put(path) : api.delete(path));
  await refresh(followsQuery.queryKey);
}

/** Which of a class's sessions are followed. */
export function followText({ weekly }: Follow, format: Format): string {
  if (!weekly) return t('follow.every');
  return t('follow.weekly', {
    day: format.weekday(weekly.weekday),
    time: format.time(weekly.time),
  });
}
