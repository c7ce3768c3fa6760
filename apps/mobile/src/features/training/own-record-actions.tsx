import type { ReactElement } from 'react';
import { deleteRecord, type RecordType } from '../../data/sync';
import { goBack } from '../../shell';
import { confirm, IconButton, useAction } from '../../ui';
import { useT } from './locales';

const textKeys = {
  history: { edit: 'history.edit', remove: 'history.delete', warning: 'history.deleteMessage' },
  sessions: { edit: 'sessions.edit', remove: 'sessions.delete', warning: 'sessions.deleteMessage' },
} as const;

interface OwnRecordActionsProps {
  type: RecordType;
  id: string;
  name: string;
  /** The group of texts that names the record. */
  texts: keyof typeof textKeys;
  onEdit: () => void;
}

/** Edit and Delete, at the top of the screen of one of her entries or sessions. */
export function OwnRecordActions({
  type,
  id,
  name,
  texts,
  onEdit,
}: OwnRecordActionsProps): ReactElement {
  const t = useT();
  const keys = textKeys[texts];
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('deleteTitle', { name }),
      message: t(keys.warning),
      confirmLabel: t(keys.remove),
      danger: true,
    });
    if (!agreed) return;
    goBack();
    await deleteRecord(type, id);
  });
  return (
    <>
      <IconButton icon="create-outline" label={t(keys.edit)} onPress={onEdit} />
      <IconButton kind="danger" icon="trash-outline" label={t(keys.remove)} onPress={remove.run} />
    </>
  );
}
