import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { confirm, IconButton, Row, toast, useAction } from '../../../ui';
import { useT } from '../locales';
import { resetCardOf } from '../pass/card-calls';

export function DeskButton(): ReactElement {
  const t = useT();
  return (
    <IconButton icon="scan-outline" label={t('desk.title')} onPress={() => navigate('CardDesk')} />
  );
}

export function ManagePartnerRows(): ReactElement {
  const t = useT();
  return (
    <>
      <Row
        icon="pricetags-outline"
        title={t('admin.title')}
        onPress={() => navigate('ManagePartners')}
      />
      <Row
        icon="stats-chart-outline"
        title={t('report.title')}
        onPress={() => navigate('RedemptionReport')}
      />
    </>
  );
}

/** On a member's page in the directory. */
export function ResetCardRow({ userId, name }: { userId: string; name: string }): ReactElement {
  const t = useT();
  const reset = useAction(async () => {
    const question = { title: t('reset.otherTitle', { name }), message: t('reset.otherMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('reset.confirm'), danger: true }))) return;
    await resetCardOf(userId);
    toast(t('reset.done'));
  });
  return (
    <Row
      icon="qr-code-outline"
      title={t('reset.confirm')}
      subtitle={t('reset.hint')}
      onPress={reset.run}
    />
  );
}
