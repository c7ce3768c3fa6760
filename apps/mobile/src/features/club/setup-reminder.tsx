import type { ReactNode } from 'react';
import { navigate } from '../../shell';
import { Banner } from '../../ui';
import { useClub } from './club-calls';
import { useT } from './locales';

/** Asks a new club for its name, and then for its hours. */
export function SetupReminder(): ReactNode {
  const t = useT();
  const club = useClub().data;
  if (!club || (club.name && club.hours.length > 0)) return null;
  const missing = club.name ? 'hours' : 'name';
  return (
    <Banner
      tone="accent"
      icon="business-outline"
      message={t(`setup.${missing}.why`)}
      action={{
        label: t(`setup.${missing}.action`),
        onPress: () => navigate(club.name ? 'ClubHoursForm' : 'ClubDetailsForm'),
      }}
    />
  );
}
