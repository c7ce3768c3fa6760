import type { ReactNode } from 'react';
import { useOnline } from '../../data';
import {
  discardChange,
  saveRecord,
  type LocalRecord,
  type RecordType,
  type SyncState,
} from '../../data/sync';
import { errorCodeText, fieldErrorText } from '../../i18n';
import { Banner, Button, confirm, Inline, useAction, type BadgeProps } from '../../ui';
import { t, useT } from './locales';

export function syncBadge(state: SyncState | undefined): BadgeProps | null {
  if (state === 'pending') return { label: t('pending'), tone: 'wait', icon: 'time-outline' };
  if (state === 'refused') return { label: t('refused'), tone: 'bad', icon: 'alert-circle' };
  return null;
}

interface SyncNoticeProps<Fields> {
  type: RecordType<Fields>;
  local: LocalRecord<Fields>;
}

/** Says that a record is not on the server yet and, if it was refused, why and what she can do. */
export function SyncNotice<Fields>({ type, local }: SyncNoticeProps<Fields>): ReactNode {
  const t = useT();
  const online = useOnline();
  const { id, record, state, refusal } = local;
  const retry = useAction(() => saveRecord(type, id, record));
  const discard = useAction(async () => {
    const agreed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      danger: true,
    });
    if (agreed) await discardChange(type, id);
  });

  if (state === 'pending' && !online) {
    return <Banner tone="wait" title={t('pending')} message={t('keptHere')} />;
  }
  if (state !== 'refused') return null;
  const [fault] = Object.values(refusal?.fields ?? {});
  const reason = [errorCodeText(refusal?.code ?? 'unknown'), fault && fieldErrorText(fault)];
  return (
    <>
      <Banner tone="bad" title={t('refusedTitle')} message={reason.join(' ').trim()} />
      <Inline wrap align="stretch">
        <Button small grow kind="secondary" label={t('retry')} onPress={retry.run} />
        <Button small grow kind="danger" label={t('discard')} onPress={discard.run} />
      </Inline>
    </>
  );
}
