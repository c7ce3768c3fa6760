import type { ReactElement } from 'react';
import { queryClient } from '../../data';
import { Slot } from '../../shell';
import { Screen } from '../../ui';
import { useT } from '../locales';

export function ClubHub(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('tabs.Club')} onRefresh={() => queryClient.invalidateQueries()}>
      <Slot name="clubSections" />
    </Screen>
  );
}
