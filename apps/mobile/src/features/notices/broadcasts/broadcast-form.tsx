import { shiftDate } from '@spotset/core';
import { audienceSchema, broadcastAudiences, broadcastKinds } from '@spotset/core/notices';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { queryClient, useToday, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { confirm, FormFrame } from '../../../ui';
import { useT } from '../locales';
import { findClassTypes, findSessions } from './audience-options';
import { audienceQuery, sendBroadcast } from './broadcast-calls';
import { broadcastDraftSchema, toNewBroadcast, type BroadcastDraft } from './broadcast-draft';
import { AudienceSize, BroadcastPreview } from './broadcast-preview';

export function BroadcastForm(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { clubTimeZone } = useUser();
  const today = useToday();
  // One id for the form's whole life, so that no second tap or retry makes a second broadcast.
  const [id] = useState(() => randomUUID());

  async function send(draft: BroadcastDraft): Promise<boolean> {
    const broadcast = toNewBroadcast(draft, clubTimeZone);
    const { size } = await queryClient.fetchQuery(audienceQuery(audienceSchema.parse(draft)));
    const confirmed = await confirm({
      title: t('broadcasts.ask.title', { count: size }),
      message: broadcast.sendAt
        ? t('broadcasts.ask.later', { when: format.dateTime(broadcast.sendAt) })
        : t('broadcasts.ask.now'),
      confirmLabel: broadcast.sendAt ? t('broadcasts.ask.schedule') : t('broadcasts.ask.send'),
    });
    if (confirmed) await sendBroadcast(broadcast);
    return confirmed;
  }

  return (
    <FormFrame
      title={t('broadcasts.new')}
      schema={broadcastDraftSchema(clubTimeZone)}
      defaults={{
        id,
        kind: 'info',
        audience: 'everyone',
        when: 'now',
        date: shiftDate(today, 1),
        time: '09:00',
      }}
      onSubmit={send}
      submitLabel={t('broadcasts.send')}
      savedMessage={t('broadcasts.done')}
      fields={(draft) => [
        {
          type: 'choice',
          name: 'kind',
          label: t('broadcasts.fields.kind'),
          hint: t(`broadcasts.kindHint.${draft.kind ?? 'info'}`),
          options: broadcastKinds.map((value) => ({ value, label: t(`kind.${value}`) })),
        },
        { type: 'text', name: 'title', label: t('broadcasts.fields.title') },
        { type: 'text', name: 'body', label: t('broadcasts.fields.body'), multiline: true },
        {
          type: 'choice',
          name: 'audience',
          label: t('broadcasts.fields.audience'),
          options: broadcastAudiences.map((value) => ({
            value,
            label: t(`broadcasts.audience.${value}`),
          })),
        },
        draft.audience === 'session' && {
          type: 'picker',
          name: 'sessionId',
          label: t('broadcasts.fields.session'),
          search: (typed) => findSessions(typed, today),
        },
        draft.audience === 'regulars' && {
          type: 'picker',
          name: 'classTypeId',
          label: t('broadcasts.fields.classType'),
          search: findClassTypes,
        },
        { type: 'content', content: <AudienceSize draft={draft} /> },
        {
          type: 'choice',
          name: 'when',
          label: t('broadcasts.fields.when'),
          options: [
            { value: 'now', label: t('broadcasts.now') },
            { value: 'later', label: t('broadcasts.later') },
          ],
        },
        draft.when === 'later' && {
          type: 'pair',
          fields: [
            { type: 'date', name: 'date', label: t('broadcasts.fields.date'), min: today },
            { type: 'time', name: 'time', label: t('broadcasts.fields.time') },
          ],
        },
        { type: 'content', content: <BroadcastPreview draft={draft} /> },
      ]}
    />
  );
}
