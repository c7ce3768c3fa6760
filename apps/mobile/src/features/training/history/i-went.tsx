import type { TimetableSession } from '@spotset/core/classes';
import { classEntry } from '@spotset/core/training';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useNow } from '../../../data';
import { saveRecord, useRecords } from '../../../data/sync';
import { navigate } from '../../../shell';
import { Banner, Button, useAction } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';

/** On a class that has begun, booked or not: puts it into her history. */
export function IWent({ session }: { session: TimetableSession }): ReactNode {
  const t = useT();
  const hasBegun = useNow() >= new Date(session.startAt);
  const { data: entries } = useRecords(historyRecords, { refId: session.id });
  const add = useAction(() => saveRecord(historyRecords, randomUUID(), classEntry(session)));
  if (!entries || !hasBegun || session.status === 'cancelled') return null;

  const [entry] = entries;
  if (!entry)
    return (
      <Button kind="secondary" icon="checkmark" label={t('history.iWent')} onPress={add.run} />
    );
  const open = {
    label: t('history.open'),
    onPress: () => navigate('HistoryEntry', { id: entry.id }),
  };
  return <Banner tone="good" message={t('history.hasClass')} action={open} />;
}
