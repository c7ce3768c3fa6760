import type { ReactNode } from 'react';
import { Banner } from '../../../ui';
import { useOpening } from '../../club/use-opening';
import { useT } from '../locales';

export function ClosedClubBanner(): ReactNode {
  const t = useT();
  const opening = useOpening();
  if (!opening || opening.open) return null;
  return <Banner icon="moon-outline" title={t('clubClosed')} message={opening.text} />;
}
