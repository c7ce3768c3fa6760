import { dateInZone, instantInZone, timeInZone } from '@spotset/core';
import { entryDetailsSchema, historyRecordSchema, type EntryDetails } from '@spotset/core/training';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { clock, useToday, useUser } from '../../../data';
import { saveRecord } from '../../../data/sync';
import type { ScreenProps } from '../../../shell';
import { FormFrame } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';
import type { LocalEntry } from '../use-history';
import { WithEntry } from './with-entry';

function EntryForm({ entry }: { entry?: LocalEntry }): ReactElement {
  const t = useT();
  const today = useToday();
  const { clubTimeZone } = useUser();
  const [id] = useState(() => entry?.id ?? randomUUID());
  const [was] = useState(() => entry?.record.date ?? clock.now().toISOString());
  const shown = { day: dateInZone(was, clubTimeZone), time: timeInZone(was, clubTimeZone) };

  function save({ day, time, ...details }: EntryDetails): Promise<void> {
    const isMoved = day !== shown.day || time !== shown.time;
    const date = isMoved ? instantInZone(day, time, clubTimeZone).toISOString() : was;
    const record = historyRecordSchema.parse({
      kind: 'manual',
      ...entry?.record,
      ...details,
      date,
    });
    return saveRecord(historyRecords, id, record);
  }

  return (
    <FormFrame
      title={entry ? t('history.edit') : t('history.add')}
      schema={entryDetailsSchema(today)}
      defaults={{ title: entry?.record.title, durationMin: entry?.record.durationMin, ...shown }}
      onSubmit={save}
      fields={[
        {
          type: 'text',
          name: 'title',
          label: t('history.title'),
          placeholder: t('history.titleExample'),
        },
        { type: 'date', name: 'day', label: t('history.day'), max: today },
        { type: 'time', name: 'time', label: t('history.time') },
        {
          type: 'number',
          name: 'durationMin',
          label: t('history.duration'),
          unit: t('set.units.minutes'),
          whole: true,
        },
      ]}
    />
  );
}

export function EntryFormScreen({ route }: ScreenProps<'HistoryForm'>): ReactElement {
  const id = route.params?.id;
  return id ? (
    <WithEntry id={id}>{(entry) => <EntryForm entry={entry} />}</WithEntry>
  ) : (
    <EntryForm />
  );
}
