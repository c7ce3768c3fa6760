import { fullName, type Membership } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { Button, confirm, toast, useAction, useClose } from '../../../ui';
import { useT } from '../locales';
import { deleteAccountOf, removeMembership } from '../membership-calls';

/** Her account goes first, and only then can her line on the list. */
export function RemovalButton({ membership }: { membership: Membership }): ReactElement {
  const t = useT();
  const close = useClose();
  const what = membership.userId ? 'account' : 'membership';
  const removal = useAction(async () => {
    const sure = await confirm({
      title: t(`removal.${what}.question`, { name: fullName(membership) }),
      message: t(`removal.${what}.message`),
      confirmLabel: t(`removal.${what}.confirm`),
      danger: true,
    });
    if (!sure) return;
    await (what === 'account' ? deleteAccountOf : removeMembership)(membership.id);
    toast(t(`removal.${what}.done`));
    if (what === 'membership') close();
  });
  return (
    <Button
      kind="quiet"
      label={t(`removal.${what}.action`)}
      busy={removal.busy}
      onPress={removal.run}
    />
  );
}
