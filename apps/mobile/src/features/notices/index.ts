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
import { afterLiveGap, forgetNotices, startNotices } from './lifecycle';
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
  screens: {
    Inbox: { component: InboxScreen, link: 'inbox' },
    Announcement: { component: AnnouncementScreen, link: 'inbox/:id' },
    NoticeSettings: { component: NoticeSettingsScreen, link: 'profile/notifications' },
    Broadcasts: { component: BroadcastsScreen, link: 'manage/broadcasts', roles },
    NewBroadcast: { component: BroadcastForm, link: 'manage/broadcasts/new', roles },
    Broadcast: { component: BroadcastScreen, link: 'manage/broadcasts/:id', roles },
    Closures: { component: ClosuresScreen, link: 'manage/closures', roles },
    NewClosure: { component: ClosureForm, link: 'manage/closures/new', roles },
  },
  slots: {
    headerButtons: [{ component: Bell, order: 10 }],
    homeCards: [{ component: LatestAnnouncement, order: 50 }],
    classExtras: [{ component: FollowRow, order: 20, roles: ['member'] }],
    profileRows: [{ component: SettingsRow, order: 10 }],
    manageClub: [{ component: ManageRows, order: 5 }],
  },
  live: {
    [INBOX_TOPIC]: hearOfNews,
    [BROADCASTS_TOPIC]: () => refresh(broadcastsKey),
    // A new password makes the server forget every token, this device's too.
    [accountTopics.account]: syncPushToken,
    [LIVE_READY]: afterLiveGap,
  },
  mounted: [KeepInbox, KeepPushToken, KeepReminders, ReadWhatIsOpen, NoticeBanner],
  started: startNotices,
  signOut: { after: forgetNotices },
};
