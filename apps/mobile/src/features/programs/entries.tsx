import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { Row } from '../../ui';
import { useT } from './locales';
import { useOwnProgress } from './use-progress';

export function ManageProgramsRow(): ReactElement {
  const t = useT();
  return (
    <Row icon="calendar-outline" title={t('programs')} onPress={() => navigate('ManagePrograms')} />
  );
}

/** Brings the programs and her place in hers onto the phone at sign-in. */
export function KeepPrograms(): null {
  useOwnProgress();
  return null;
}
