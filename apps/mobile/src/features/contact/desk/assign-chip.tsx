import { fullName } from '@spotset/core/accounts';
import type { Thread } from '@spotset/core/contact';
import { useState, type ReactElement } from 'react';
import { Chip, PickerSheet, useAction } from '../../../ui';
import { useCoaches } from '../../members/staff-calls';
import { useT } from '../locales';
import { changeThread } from '../thread-calls';

const NOBODY = 'nobody';

export function AssignChip({ thread: { id, assignee } }: { thread: Thread }): ReactElement {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const staff = useCoaches();
  const admins = staff.data?.filter(({ role }) => role === 'admin') ?? [];
  const assign = useAction((choice: string) => {
    setPicking(false);
    return changeThread(id, { assigneeId: choice === NOBODY ? null : choice });
  });
  return (
    <>
      <Chip
        icon="person-outline"
        label={assignee ? t('desk.assignedTo', { name: assignee.name }) : t('desk.assign')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t('desk.assign')}
          query={staff}
          options={[
            ...admins.map((admin) => ({ value: admin.id, label: fullName(admin) })),
            { value: NOBODY, label: t('desk.nobody') },
          ]}
          picked={[assignee?.id ?? NOBODY]}
          onPick={({ value }) => assign.run(value)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
