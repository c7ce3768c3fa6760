import { dateInZone } from '@spotset/core';
import { fullName } from '@spotset/core/accounts';
import {
  authorAfter,
  measurementSchemaUntil,
  type Measurement,
  type Metric,
} from '@spotset/core/assessment';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { clock, useNow, useUser } from '../../data';
import { useRegion } from '../../i18n/region';
import type { ScreenProps } from '../../shell';
import { FormFrame, GoneScreen, QueryScreen, type StockFieldSpec } from '../../ui';
import { SyncNotice } from '../sync/sync-state';
import { WithMember } from './coach/with-member';
import { useT } from './locales';
import { deleteEntry, metricRecords, saveEntry, useEntries, type Entry } from './metric-entries';
import { useMetricWords } from './use-metric-words';

interface Owner {
  userId: string;
  /** Unless the entry is one's own. */
  name?: string;
}

function EntryForm({ userId, name, entry }: Owner & { entry?: Entry }): ReactElement {
  const t = useT();
  const words = useMetricWords();
  const writer = useUser();
  const [id] = useState(() => entry?.id ?? randomUUID());
  const today = dateInZone(useNow(), useRegion().deviceTimeZone);
  // An entry made further east may bear a day that has not begun here.
  const lastDate = entry && entry.record.date > today ? entry.record.date : today;

  const save = (measurement: Measurement): Promise<void> =>
    saveEntry(userId, id, {
      ...measurement,
      authorId: authorAfter(entry?.record, measurement, writer.id),
      createdAt: entry?.record.createdAt ?? clock.now().toISOString(),
    });
  const field = (metric: Metric): StockFieldSpec<Measurement> => ({
    type: 'number',
    name: metric,
    label: words.name(metric),
    unit: words.unit(metric),
    whole: metric === 'restingHr',
  });

  return (
    <FormFrame
      eyebrow={name}
      title={entry ? t('form.edit') : t('form.add')}
      subtitle={t('form.hint')}
      schema={measurementSchemaUntil(lastDate)}
      defaults={entry?.record ?? { date: today }}
      onSubmit={save}
      remove={
        entry && {
          label: t('form.delete'),
          question: { title: t('form.deleteTitle'), message: t('form.deleteMessage') },
          run: () => deleteEntry(userId, id),
        }
      }
      fields={[
        !!entry && { type: 'content', content: <SyncNotice type={metricRecords} local={entry} /> },
        { type: 'date', name: 'date', label: t('form.date'), max: lastDate },
        { type: 'pair', fields: [field('weightKg'), field('bodyFatPct')] },
        { type: 'pair', fields: [field('waistCm'), field('hipCm')] },
        { type: 'pair', fields: [field('chestCm'), field('armCm')] },
        { type: 'pair', fields: [field('thighCm'), field('restingHr')] },
        { type: 'text', name: 'note', label: t('form.note'), multiline: true, optional: true },
      ]}
    />
  );
}

function EditedEntry({ id, ...owner }: Owner & { id: string }): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('form.edit')} query={useEntries(owner.userId)}>
      {(entries) => {
        const entry = entries.find((each) => each.id === id);
        return entry ? <EntryForm {...owner} entry={entry} /> : <GoneScreen title={t('title')} />;
      }}
    </QueryScreen>
  );
}

export function MetricFormScreen({ route }: ScreenProps<'MetricForm'>): ReactElement {
  const ownId = useUser().id;
  const { id, userId = ownId } = route.params ?? {};
  const form = (name?: string): ReactElement =>
    id ? <EditedEntry {...{ id, userId, name }} /> : <EntryForm {...{ userId, name }} />;
  if (userId === ownId) return form();
  return <WithMember userId={userId}>{(member) => form(fullName(member))}</WithMember>;
}
