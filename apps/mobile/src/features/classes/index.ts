import { classTopics } from '@spotset/core/classes';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { AdminTimetableScreen } from './admin/admin-timetable-screen';
import { BookingPolicyScreen } from './admin/booking-policy-screen';
import { ClassTypeFormScreen } from './admin/class-type-form';
import { ClassTypesScreen } from './admin/class-types-screen';
import { EditSessionScreen } from './admin/edit-session-screen';
import { ManageRows } from './admin/manage-rows';
import { NewSessionScreen } from './admin/new-session-screen';
import { ClashPrompt } from './booking/clash-prompt';
import { ClassesScreen } from './classes-screen';
import { ClassDetailScreen } from './detail/class-detail-screen';
import { KeepClassesCached } from './keep-classes-cached';
import { NextClassCard } from './my-bookings/next-class-card';
import { classKeys } from './queries';
import { RosterScreen } from './roster/roster-screen';
import { TodayScreen } from './roster/today-screen';
import { applyPlaces } from './session-cache';

declare module '../../shell/routes' {
  interface Screens {
    ClassDetail: { id: string };
    Roster: { id: string };
    NewClassSession: { date?: string } | undefined;
    EditClassSession: { id: string };
    ClassTypes: undefined;
    ClassTypeForm: { id?: string } | undefined;
    BookingPolicy: undefined;
  }
}

const admin = ['admin'] as const;
const member = ['member'] as const;

export const classes: Feature = {
  tabs: {
    Classes: { component: ClassesScreen },
    Today: { component: TodayScreen },
    Timetable: { component: AdminTimetableScreen },
  },
  screens: {
    ClassDetail: { component: ClassDetailScreen, link: 'sessions/:id' },
    Roster: { component: RosterScreen, link: 'sessions/:id/roster', roles: ['coach', 'admin'] },
    NewClassSession: { component: NewSessionScreen, link: 'manage/timetable/new', roles: admin },
    EditClassSession: { component: EditSessionScreen, link: 'sessions/:id/edit', roles: admin },
    ClassTypes: { component: ClassTypesScreen, link: 'manage/class-types', roles: admin },
    ClassTypeForm: { component: ClassTypeFormScreen, link: 'manage/class-type', roles: admin },
    BookingPolicy: { component: BookingPolicyScreen, link: 'manage/booking-limit', roles: admin },
  },
  slots: {
    homeCards: [
      { component: ClashPrompt, order: 10, roles: member },
      { component: NextClassCard, order: 20, roles: member },
    ],
    manageClasses: [{ component: ManageRows, order: 10 }],
  },
  live: {
    [classTopics.places]: applyPlaces,
    [classTopics.timetable]: () => refresh(classKeys.all),
    [classTopics.bookings]: () => refresh(classKeys.weeks, classKeys.sessions, classKeys.bookings),
  },
  mounted: [KeepClassesCached],
};
