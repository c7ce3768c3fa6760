import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentUser, notKept, useOnline } from '../../data';
import { useLanguage } from '../../i18n';
import { changeProfile, readMe } from './me-calls';

export const meKey = ['me'];

/** Keeps the profile fresh, and has the club write in the language in which she last used the app. */
export function AccountKeeper(): null {
  const { isSuccess } = useQuery({
    queryKey: meKey,
    queryFn: ({ signal }) => readMe(signal),
    ...notKept,
  });
  const language = useLanguage();
  const online = useOnline();

  useEffect(() => {
    if (!online || !isSuccess || currentUser()?.language === language) return;
    // If it fails, the next start or reconnection tries again.
    changeProfile({ language }).catch(() => undefined);
  }, [language, online, isSuccess]);

  return null;
}
