import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { IconButton } from '../../ui';
import { useT } from './locales';
import { useExercises } from './use-exercises';
import { useMachines } from './use-machines';

export function ScanButton(): ReactElement {
  const t = useT();
  return <IconButton icon="scan" label={t('scan.title')} onPress={() => navigate('ScanMachine')} />;
}

/** Brings the library onto the phone at sign-in, before she is anywhere without a signal. */
export function KeepLibrary(): null {
  useExercises();
  useMachines();
  return null;
}
