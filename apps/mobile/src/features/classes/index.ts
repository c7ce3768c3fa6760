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
import { texts } from './locales';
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
  texts,
  tabs: {
    Classes: { getComponent: () => ClassesScreen },
    Today: { getComponent: () => TodayScreen },
    Timetable: { getComponent: () => AdminTimetableScreen },
  },
  screens: {
    ClassDetail: { getComponent: () => ClassDetailScreen, link: 'sessions/:id' },
    Roster: {
      getComponent: () => RosterScreen,
      link: 'sessions/:id/roster',
      roles: ['coach', 'admin'],
    },
    NewClassSession: {
      getComponent: () => NewSessionScreen,
      link: 'manage/timetable/new',
      roles: admin,
    },
    EditClassSession: {
      getComponent: () => EditSessionScreen,
      link: 'sessions/:id/edit',
      roles: admin,
    },
    ClassTypes: { getComponent: () => ClassTypesScreen, link: 'manage/class-types', roles: admin },
    ClassTypeForm: {
      getComponent: () => ClassTypeFormScreen,
      link: 'manage/class-type',
      roles: admin,
    },
    BookingPolicy: {
      getComponent: () => BookingPolicyScreen,
      link: 'manage/booking-limit',
      roles: admin,
    },
  },
  slots: {
    homeCards: [
      { getComponent: () => ClashPrompt, order: 10, roles: member },
      { getComponent: () => NextClassCard, order: 20, roles: member },
    ],
    manageClasses: [{ getComponent: () => ManageRows, order: 10 }],
  },
  live: {
    [classTopics.places]: applyPlaces,
    [classTopics.timetable]: () => refresh(classKeys.all),
    [classTopics.bookings]: () => refresh(classKeys.weeks, classKeys.sessions, classKeys.bookings),
  },
  mounted: [KeepClassesCached],
};
