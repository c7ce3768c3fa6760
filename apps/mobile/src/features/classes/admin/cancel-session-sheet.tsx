import { sessionChangeSchema, type ClassSession } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { Banner, FormChoice, FormSheet, FormText, Text, toast, useAppForm } from '../../../ui';
import { sessionCalls } from '../calls';
import { useT } from '../locales';
import { whenText } from '../parts/session-words';
import { impactQuery, thenRefresh } from '../queries';
import { impactText, scopeOptions } from './session-fields';

interface CancelSessionSheetProps {
  session: ClassSession;
  onClose: () => void;
}

export function CancelSessionSheet({ session, onClose }: CancelSessionSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const form = useAppForm({
    schema: sessionChangeSchema,
    defaults: { status: 'cancelled', scope: 'one', reason: '' },
    onSubmit: async (change) => {
      await thenRefresh(sessionCalls.change(session.id, change));
      toast(t('cancel.done'));
      onClose();
    },
  });
  const impact = useQuery(impactQuery(session.id, form.watch('scope') ?? 'one')).data;
  return (
    <FormSheet
      form={form}
      title={t('cancel.title', { name: session.className })}
      submitLabel={t('cancel.action')}
      danger
      onClose={onClose}
    >
      <Text color="secondary">{whenText(session, format)}</Text>
      {session.seriesId !== null && (
        <FormChoice form={form} name="scope" label={t('scope.title')} options={scopeOptions()} />
      )}
      <FormText form={form} name="reason" label={t('cancel.reason')} optional />
      <Banner
        tone="wait"
        icon="notifications-outline"
        title={impact && impactText(impact)}
        message={t('cancel.warning')}
      />
    </FormSheet>
  );
}
