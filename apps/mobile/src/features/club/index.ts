import { clubTopics } from '@spotset/core/club';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { clubKey } from './club-calls';
import { ClubDetailsForm } from './club-details-form';
import { ClubInfoCard, ClubKeeper, ManageClubRows } from './club-entries';
import { ClubHoursForm } from './club-hours-form';
import { ClubInfoScreen } from './club-info-screen';
import { texts } from './locales';
import { SetupReminder } from './setup-reminder';

declare module '../../shell/routes' {
  interface Screens {
    ClubInfo: undefined;
    ClubDetailsForm: undefined;
    ClubHoursForm: undefined;
  }
}

export const club: Feature = {
  texts,
  screens: {
    ClubInfo: { getComponent: () => ClubInfoScreen, link: 'club/info' },
    ClubDetailsForm: { getComponent: () => ClubDetailsForm, link: 'manage/club', roles: ['admin'] },
    ClubHoursForm: { getComponent: () => ClubHoursForm, link: 'manage/hours', roles: ['admin'] },
  },
  slots: {
    setupReminders: [{ getComponent: () => SetupReminder, order: 10 }],
    clubSections: [{ getComponent: () => ClubInfoCard, order: 20 }],
    manageClub: [{ getComponent: () => ManageClubRows, order: 10 }],
  },
  live: { [clubTopics.info]: () => refresh(clubKey) },
  mounted: [ClubKeeper],
};
