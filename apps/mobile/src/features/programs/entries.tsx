import { syncTopics } from '@spotset/core/sync';
import type { ReactElement } from 'react';
import { useLive, useUser } from '../../data';
import { navigate } from '../../shell';
import { Row } from '../../ui';
import { useHistoryOfRef } from '../training/use-history';
import { useEnrolment } from './enrolment-calls';
import { useT } from './locales';
import { usePrograms } from './use-programs';

export function ManageProgramsRow(): ReactElement {
  const t = useT();
  return (
    <Row icon="calendar-outline" title={t('programs')} onPress={() => navigate('ManagePrograms')} />
  );
}

/** Brings the programs and her place in hers onto the phone at sign-in. */
export function KeepPrograms(): null {
  usePrograms();
  const { data: enrolment, refetch } = useEnrolment(useUser().id);
  const entries = useHistoryOfRef(enrolment?.id ?? '');
  // With no entry on the phone the server's place counts, and deleting her only one moves that back.
  useLive(syncTopics.changed, () => enrolment && entries?.length === 0 && refetch());
  return null;
}
