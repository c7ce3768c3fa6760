import type { PushMessage } from '@spotset/core/notices';
import { currentUser, onOnlineChange, queryClient, report } from '../../data';
import { systemAlerts, type AlertTap } from '../../device/alerts';
import { runInBackground } from '../../device/background-work';
import { appParts, openLink, whenStarted } from '../../shell';
import { bookingCalls } from '../classes/calls';
import { upcomingBookingsQuery } from '../classes/queries';
import { clearBanners } from './alerts/banners';
import { syncPushToken } from './alerts/push-token';
import { cancelEveryAlert, syncReminders } from './alerts/reminders';
import { inbox, inboxState, markAs } from './inbox/inbox';
import { quietly } from './quietly';
import { readSettings, settingsQuery } from './settings/notice-settings';

/**
 * Needs no screen, and no live connection. It calls the server itself, since a query that failed
 * tries again only once the app is in front, and would hold up every catch-up until then.
 */
async function catchUpOnEverything(): Promise<void> {
  await whenStarted();
  const user = currentUser();
  if (!user) return syncPushToken();
  queryClient.setQueryData(settingsQuery.queryKey, await readSettings().catch(() => undefined));
  await inbox.catchUp();
  if (user.role !== 'member') return;
  queryClient.setQueryData(upcomingBookingsQuery.queryKey, await bookingCalls.upcoming());
  await syncReminders();
}

function hearPush({ userId, announcement }: PushMessage): void {
  if (userId === currentUser()?.id) quietly(inbox.take(announcement).then(catchUpOnEverything));
}

function followTap({ id, link }: AlertTap): void {
  const tapped = inboxState.get().items.filter((item) => item.id === id);
  markAs('read', tapped);
  if (link) openLink(link);
}

/** The system may start the app only to report a tap, or to have it catch up. */
export function listenToSystem(): void {
  systemAlerts.listen?.();
  runInBackground('catch-up', catchUpOnEverything).catch(report);
}

export function startNotices(): void {
  systemAlerts.onTap(followTap);
  appParts().pushChannel?.onMessage(hearPush);
  onOnlineChange((online) => online && quietly(syncPushToken()));
  if (!currentUser()) quietly(syncPushToken());
}

/** Whatever was written before the live connection was ready is not announced on it. */
export function afterLiveGap(): void {
  quietly(inbox.catchUp());
  quietly(syncPushToken());
}

export async function forgetNotices(): Promise<void> {
  clearBanners();
  inboxState.clear();
  quietly(syncPushToken());
  await cancelEveryAlert();
}
