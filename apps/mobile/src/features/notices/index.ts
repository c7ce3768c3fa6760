import { LIVE_READY } from '@spotset/core';
import { accountTopics } from '@spotset/core/accounts';
import { BROADCASTS_TOPIC, INBOX_TOPIC } from '@spotset/core/notices';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { NoticeBanner } from './alerts/notice-banner';
import { syncPushToken } from './alerts/push-token';
import { broadcastsKey } from './broadcasts/broadcast-calls';
import { BroadcastForm } from './broadcasts/broadcast-form';
import { BroadcastScreen } from './broadcasts/broadcast-screen';
import { BroadcastsScreen } from './broadcasts/broadcasts-screen';
import { ClosureForm } from './closures/closure-form';
import { ClosuresScreen } from './closures/closures-screen';
import { Bell, LatestAnnouncement, ManageRows, SettingsRow } from './entries';
import { FollowRow } from './follows/follow-row';
import { AnnouncementScreen } from './inbox/announcement-screen';
import { hearOfNews } from './inbox/inbox';
import { InboxScreen } from './inbox/inbox-screen';
import { KeepInbox, KeepPushToken, KeepReminders, ReadWhatIsOpen } from './keepers';
import { afterLiveGap, forgetNotices, listenToSystem, startNotices } from './lifecycle';
import { texts } from './locales';
import { NoticeSettingsScreen } from './settings/settings-screen';

declare module '../../shell/routes' {
  interface Screens {
    Inbox: undefined;
    Announcement: { id: string; giveUp?: string };
    NoticeSettings: undefined;
    Broadcasts: undefined;
    NewBroadcast: undefined;
    Broadcast: { id: string };
    Closures: undefined;
    NewClosure: undefined;
  }
}

const roles = ['admin'] as const;

export const notices: Feature = {
  texts,
  screens: {
    Inbox: { getComponent: () => InboxScreen, link: 'inbox' },
    Announcement: { getComponent: () => AnnouncementScreen, link: 'inbox/:id' },
    NoticeSettings: { getComponent: () => NoticeSettingsScreen, link: 'profile/notifications' },
    Broadcasts: { getComponent: () => BroadcastsScreen, link: 'manage/broadcasts', roles },
    NewBroadcast: { getComponent: () => BroadcastForm, link: 'manage/broadcasts/new', roles },
    Broadcast: { getComponent: () => BroadcastScreen, link: 'manage/broadcasts/:id', roles },
    Closures: { getComponent: () => ClosuresScreen, link: 'manage/closures', roles },
    NewClosure: { getComponent: () => ClosureForm, link: 'manage/closures/new', roles },
  },
  slots: {
    headerButtons: [{ getComponent: () => Bell, order: 10 }],
    homeCards: [{ getComponent: () => LatestAnnouncement, order: 50 }],
    classExtras: [{ getComponent: () => FollowRow, order: 20, roles: ['member'] }],
    profileRows: [{ getComponent: () => SettingsRow, order: 10 }],
    manageClub: [{ getComponent: () => ManageRows, order: 5 }],
  },
  live: {
    [INBOX_TOPIC]: hearOfNews,
    [BROADCASTS_TOPIC]: () => refresh(broadcastsKey),
    // A new password makes the server forget every token, this device's too.
    [accountTopics.account]: syncPushToken,
    [LIVE_READY]: afterLiveGap,
  },
  mounted: [KeepInbox, KeepPushToken, KeepReminders, ReadWhatIsOpen, NoticeBanner],
  loaded: listenToSystem,
  started: startNotices,
  signOut: { after: forgetNotices },
};
