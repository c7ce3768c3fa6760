import { newClosureSchema, withLastDay, type NewClosure } from '@spotset/core/club';
import { closedDaysSchema } from '@spotset/core/notices';
import type { ReactElement } from 'react';
import { queryClient, useToday } from '../../../data';
import { confirm, FormFrame } from '../../../ui';
import { useT } from '../locales';
import { addClosure, closureImpactQuery } from './closure-calls';
import { ImpactSection, impactText } from './closure-impact';

export function ClosureForm(): ReactElement {
  const t = useT();
  const today = useToday();

  async function close(closure: NewClosure): Promise<boolean> {
    const confirmed = await confirm({
      title: t('closures.ask'),
      message: impactText(await queryClient.fetchQuery(closureImpactQuery(closure))),
      confirmLabel: t('closures.close'),
      danger: true,
    });
    if (confirmed) await addClosure(closure);
    return confirmed;
  }

  return (
    <FormFrame
      title={t('closures.new')}
      schema={newClosureSchema}
      defaults={{}}
      onSubmit={close}
      submitLabel={t('closures.close')}
      savedMessage={t('closures.done')}
      fields={(draft) => {
        const days = closedDaysSchema.safeParse(withLastDay(draft)).data;
        return [
          { type: 'date', name: 'date', label: t('closures.fields.date'), min: today },
          {
            type: 'date',
            name: 'lastDate',
            label: t('closures.fields.lastDate'),
            min: draft.date ?? today,
            optional: true,
          },
          {
            type: 'text',
            name: 'reason',
            label: t('closures.fields.reason'),
            hint: t('closures.fields.reasonHint'),
          },
          days !== undefined && { type: 'content', content: <ImpactSection days={days} /> },
        ];
      }}
    />
  );
}
