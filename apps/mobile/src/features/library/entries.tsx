import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { Button, Row } from '../../ui';
import { useT } from './locales';
import { useExercises } from './use-exercises';
import { useMachines } from './use-machines';

export function ScanButton(): ReactElement {
  const t = useT();
  return (
    <Button
      small
      kind="secondary"
      icon="scan"
      label={t('scan.action')}
      spokenLabel={t('scan.title')}
      onPress={() => navigate('ScanMachine')}
    />
  );
}

export function ManageRows(): ReactElement {
  const t = useT();
  return (
    <>
      <Row icon="body-outline" title={t('exercises')} onPress={() => navigate('ManageExercises')} />
      <Row
        icon="qr-code-outline"
        title={t('machines')}
        onPress={() => navigate('ManageMachines')}
      />
    </>
  );
}

/** Brings the library onto the phone at sign-in, before she is anywhere without a signal. */
export function KeepLibrary(): null {
  useExercises();
  useMachines();
  return null;
}
