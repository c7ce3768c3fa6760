import { clubTopics } from '@spotset/core/club';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { clubKey } from './club-calls';
import { ClubDetailsForm } from './club-details-form';
import { ClubInfoCard, ClubKeeper, ManageClubRows } from './club-entries';
import { ClubHoursForm } from './club-hours-form';
import { ClubInfoScreen } from './club-info-screen';
import { SetupReminder } from './setup-reminder';

declare module '../../shell/routes' {
  interface Screens {
    ClubInfo: undefined;
    ClubDetailsForm: undefined;
    ClubHoursForm: undefined;
  }
}

export const club: Feature = {
  screens: {
    ClubInfo: { component: ClubInfoScreen, link: 'club/info' },
    ClubDetailsForm: { component: ClubDetailsForm, link: 'manage/club', roles: ['admin'] },
    ClubHoursForm: { component: ClubHoursForm, link: 'manage/hours', roles: ['admin'] },
  },
  slots: {
    setupReminders: [{ component: SetupReminder, order: 10 }],
    clubSections: [{ component: ClubInfoCard, order: 20 }],
    manageClub: [{ component: ManageClubRows, order: 10 }],
  },
  live: { [clubTopics.info]: () => refresh(clubKey) },
  mounted: [ClubKeeper],
};
