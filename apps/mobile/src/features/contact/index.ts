import { contactTopics } from '@spotset/core/contact';
import type { Feature } from '../../shell';
import { faq, savedReplies } from './answers/answer-calls';
import { FaqScreen } from './answers/faq-screen';
import { FaqFormScreen, ManageFaqScreen } from './answers/manage-faq';
import { SavedRepliesScreen, SavedReplyFormScreen } from './answers/manage-saved-replies';
import { forgetSendings } from './conversation/outbox';
import { useOpenCount } from './desk/desk-calls';
import { InboxScreen } from './desk/inbox-screen';
import { AskAboutClassRow, ContactSection, ManageAnswersRows, WriteToMemberRow } from './entries';
import { texts } from './locales';
import { ThreadKeeper } from './member/thread-keeper';
import { ThreadsScreen } from './member/threads-screen';
import type { Occasion } from './new-thread/new-thread-draft';
import { NewThreadScreen } from './new-thread/new-thread-screen';
import { refreshThread } from './thread-calls';
import { ThreadScreen } from './thread-screen';

declare module '../../shell/routes' {
  interface Screens {
    Threads: undefined;
    Thread: { id: string };
    NewThread: Occasion | undefined;
    Faq: undefined;
    ManageFaq: undefined;
    FaqForm: { id?: string } | undefined;
    SavedReplies: undefined;
    SavedReplyForm: { id?: string } | undefined;
  }
}

const member = { roles: ['member'] } as const;
const admin = { roles: ['admin'] } as const;
const both = { roles: ['member', 'admin'] } as const;

export const contact: Feature = {
  texts,
  screens: {
    Threads: { getComponent: () => ThreadsScreen, link: 'threads', ...member },
    Thread: { getComponent: () => ThreadScreen, link: 'threads/:id', ...both },
    NewThread: { getComponent: () => NewThreadScreen, link: 'contact/new', ...both },
    Faq: { getComponent: () => FaqScreen, link: 'contact/faq', ...member },
    ManageFaq: { getComponent: () => ManageFaqScreen, link: 'manage/faq', ...admin },
    FaqForm: { getComponent: () => FaqFormScreen, link: 'manage/faq/edit', ...admin },
    SavedReplies: {
      getComponent: () => SavedRepliesScreen,
      link: 'manage/saved-replies',
      ...admin,
    },
    SavedReplyForm: {
      getComponent: () => SavedReplyFormScreen,
      link: 'manage/saved-replies/edit',
      ...admin,
    },
  },
  tabs: { Messages: { getComponent: () => InboxScreen, useBadge: useOpenCount } },
  slots: {
    clubSections: [{ getComponent: () => ContactSection, order: 30, ...member }],
    classExtras: [{ getComponent: () => AskAboutClassRow, order: 30, ...member }],
    memberExtras: [{ getComponent: () => WriteToMemberRow, order: 10, ...admin }],
    manageClub: [{ getComponent: () => ManageAnswersRows, order: 40 }],
  },
  live: {
    [contactTopics.thread]: refreshThread,
    [contactTopics.faq]: faq.reread,
    [contactTopics.savedReplies]: savedReplies.reread,
  },
  mounted: [ThreadKeeper],
  signOut: { after: forgetSendings },
};
