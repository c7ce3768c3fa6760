import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { navigate } from '../../shell';
import { Button, IconButton, Row } from '../../ui';
import { useT } from './locales';
import { useExercises } from './use-exercises';
import { useMachines } from './use-machines';

/** In larger text, a word on the button would break the title beside it. */
const MAX_WORDED_SCALE = 1.3;

export function ScanButton(): ReactElement {
  const t = useT();
  const scan = (): void => navigate('ScanMachine');
  if (useWindowDimensions().fontScale > MAX_WORDED_SCALE) {
    return <IconButton icon="scan" label={t('scan.title')} onPress={scan} />;
  }
  return (
    <Button
      small
      kind="secondary"
      icon="scan"
      label={t('scan.action')}
      spokenLabel={t('scan.title')}
      onPress={scan}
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
