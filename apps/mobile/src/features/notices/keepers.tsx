import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { report, useInFront, useUser } from '../../data';
import { useAlertPermission } from '../../device/alerts';
import { useLanguage } from '../../i18n';
import { upcomingBookingsQuery } from '../classes/queries';
import { syncPushToken } from './alerts/push-token';
import { syncReminders } from './alerts/reminders';
import { useOpenRecord } from './alerts/use-open-record';
import { catchUpQuery, inbox, inboxState, markAs, useUnread } from './inbox/inbox';
import { sufficientSubject } from './inbox/subject-link';
import { quietly } from './quietly';
import { settingsQuery } from './settings/notice-settings';

export function KeepInbox(): null {
  const { language } = useUser();
  const wordedIn = inboxState.useValue().language ?? language;
  useQuery(catchUpQuery);

  useEffect(() => {
    if (wordedIn !== language) quietly(inbox.catchUp());
  }, [wordedIn, language]);
  return null;
}

/** Looking at a class or a thread reads the notices about it. */
export function ReadWhatIsOpen(): null {
  const [openRecord, inFront, unread] = [useOpenRecord(), useInFront(), useUnread()];

  useEffect(() => {
    if (!inFront || openRecord === undefined) return;
    const shown = unread.filter((item) => sufficientSubject(item)?.id === openRecord);
    markAs('read', shown);
  }, [openRecord, inFront, unread]);
  return null;
}

export function KeepPushToken(): null {
  const { id, notificationConsent } = useUser();
  useEffect(() => quietly(syncPushToken()), [id, notificationConsent]);
  return null;
}

export function KeepReminders(): null {
  const { role, notificationConsent } = useUser();
  const [language, permission] = [useLanguage(), useAlertPermission()];
  const settings = useQuery(settingsQuery).data;
  const { data, dataUpdatedAt } = useQuery({
    ...upcomingBookingsQuery,
    enabled: role === 'member',
  });

  useEffect(() => {
    syncReminders().catch(report);
  }, [data, dataUpdatedAt, settings, notificationConsent, language, permission]);
  return null;
}
