import type { ReactElement } from 'react';
import { deleteRecord, type RecordType } from '../../data/sync';
import { goBack } from '../../shell';
import { confirm, IconButton, useAction } from '../../ui';
import { useT } from './locales';

interface OwnRecordActionsProps {
  type: RecordType;
  id: string;
  name: string;
  /** The group of texts that names the record. */
  texts: 'history' | 'sessions';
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
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('deleteTitle', { name }),
      message: t(`${texts}.deleteMessage`),
      confirmLabel: t(`${texts}.delete`),
      danger: true,
    });
    if (!agreed) return;
    goBack();
    await deleteRecord(type, id);
  });
  return (
    <>
      <IconButton icon="create-outline" label={t(`${texts}.edit`)} onPress={onEdit} />
      <IconButton
        kind="danger"
        icon="trash-outline"
        label={t(`${texts}.delete`)}
        onPress={remove.run}
      />
    </>
  );
}
