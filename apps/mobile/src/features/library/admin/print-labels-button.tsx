import type { Machine } from '@spotset/core/library';
import type { ReactElement } from 'react';
import { printHtml } from '../../../device/print';
import { Button, useAction, useQrImages } from '../../../ui';
import { useT } from '../locales';
import { labelSheet } from './label-sheet';

interface PrintLabelsButtonProps {
  label: string;
  machines: readonly Machine[];
}

export function PrintLabelsButton({ label, machines }: PrintLabelsButtonProps): ReactElement {
  const t = useT();
  const qr = useQrImages();
  const print = useAction(async () => {
    const images = await qr.draw(machines.map(({ qrCode }) => qrCode));
    const labels = machines.map(({ name }, index) => ({ name, image: images[index] ?? '' }));
    await printHtml(labelSheet(labels, t('label.invitation')));
  });
  return (
    <>
      <Button
        small
        kind="secondary"
        icon="print-outline"
        label={label}
        busy={print.busy}
        onPress={print.run}
      />
      {qr.canvas}
    </>
  );
}
