import { accountTopics } from '@spotset/core/accounts';
import type { Feature } from '../../shell';
import { EditMemberScreen, NewMemberScreen } from './directory/member-form';
import { MemberScreen } from './directory/member-screen';
import { MembersScreen } from './directory/members-screen';
import { EmptyListReminder } from './empty-list-reminder';
import { ImportScreen } from './import/import-screen';
import { texts } from './locales';
import { ManageRows } from './manage-rows';
import { refreshMemberships } from './membership-calls';
import { refreshStaff } from './staff-calls';
import { InviteForm } from './staff/invite-form';
import { StaffMemberScreen } from './staff/staff-member-screen';
import { StaffScreen } from './staff/staff-screen';

declare module '../../shell/routes' {
  interface Screens {
    Member: { id: string };
    NewMember: undefined;
    EditMember: { id: string };
    MemberImport: undefined;
    Staff: undefined;
    StaffMember: { id: string };
    InviteStaff: undefined;
  }
}

const roles = ['admin'] as const;

export const members: Feature = {
  texts,
  tabs: { Members: { getComponent: () => MembersScreen } },
  screens: {
    NewMember: { getComponent: () => NewMemberScreen, link: 'members/new', roles },
    MemberImport: { getComponent: () => ImportScreen, link: 'members/import', roles },
    Member: { getComponent: () => MemberScreen, link: 'members/:id', roles },
    EditMember: { getComponent: () => EditMemberScreen, link: 'members/:id/edit', roles },
    Staff: { getComponent: () => StaffScreen, link: 'manage/staff', roles },
    InviteStaff: { getComponent: () => InviteForm, link: 'manage/staff/new', roles },
    StaffMember: { getComponent: () => StaffMemberScreen, link: 'manage/staff/:id', roles },
  },
  slots: {
    setupReminders: [{ getComponent: () => EmptyListReminder, order: 20 }],
    managePeople: [{ getComponent: () => ManageRows, order: 10 }],
  },
  live: { [accountTopics.memberships]: refreshMemberships, [accountTopics.staff]: refreshStaff },
};
