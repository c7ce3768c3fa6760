import { planOf, type HistoryRecord } from '@spotset/core/training';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { saveRecord } from '../../../data/sync';
import { navigate } from '../../../shell';
import { Button, toast, useAction } from '../../../ui';
import { useT } from '../locales';
import { workoutSessionRecords } from '../record-types';

/** Turns a workout that came from no session into one. */
export function KeepAsSession({ record }: { record: HistoryRecord }): ReactNode {
  const t = useT();
  const [kept, setKept] = useState(false);
  const items = planOf(record);
  const keep = useAction(async () => {
    const id = randomUUID();
    await saveRecord(workoutSessionRecords, id, { name: record.title, items });
    setKept(true);
    toast(t('history.keptAsSession'), {
      action: { label: t('history.rename'), onPress: () => navigate('SessionBuilder', { id }) },
    });
  });
  if (kept || record.refId !== null || items.length === 0) return null;
  return (
    <Button
      kind="secondary"
      icon="bookmark-outline"
      label={t('history.keepAsSession')}
      onPress={keep.run}
    />
  );
}
