import { newClosureSchema, type NewClosure } from '@spotset/core/club';
import { closedDaysSchema } from '@spotset/core/notices';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { queryClient, useToday } from '../../../data';
import { confirm, FormFrame, type Draft } from '../../../ui';
import { useT } from '../locales';
import { addClosure, closureImpactQuery } from './closure-calls';
import { ImpactSection, impactText } from './closure-impact';

/** Without a last day, it is a closure of one day. */
function withLastDay(draft: Draft<NewClosure>): Draft<NewClosure> {
  return { ...draft, lastDate: draft.lastDate || draft.date };
}

const formSchema = z.preprocess(withLastDay, newClosureSchema);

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
      schema={formSchema}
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
