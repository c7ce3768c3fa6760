import { machineForCode, machineIdIn } from '@spotset/core/library';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { replace } from '../../shell';
import { Banner, Button, QrScanner, Screen } from '../../ui';
import { useT } from './locales';
import { machineCatalogue, useMachines } from './use-machines';

export function ScanScreen(): ReactElement {
  const t = useT();
  const { offered } = useMachines();
  const lookUp = useMutation({
    async mutationFn(code: string) {
      const known = machineForCode(offered, code);
      if (known || !machineIdIn(code)) return known;
      // A label that the phone does not know may be on a machine that was added a moment ago.
      return machineForCode(await machineCatalogue.reread(), code);
    },
  });
  const open = (code: string): void =>
    lookUp.mutate(code, {
      onSuccess: (machine) => machine && replace('Machine', { id: machine.id }),
    });
  const unknown = lookUp.isError || (lookUp.isSuccess && !lookUp.data);

  return (
    <Screen
      compact
      title={t('scan.title')}
      footer={
        <>
          {lookUp.isPending && <Banner icon="search" message={t('scan.checking')} />}
          {unknown && (
            <Banner
              tone="bad"
              title={t('machine.notFound')}
              message={lookUp.isError ? t('scan.unknownOffline') : t('scan.unknown')}
            />
          )}
          <Button
            kind="secondary"
            icon="search"
            label={t('scan.byName')}
            onPress={() => replace('Machines')}
          />
        </>
      }
    >
      <QrScanner hint={t('scan.hint')} onScan={open} />
    </Screen>
  );
}
