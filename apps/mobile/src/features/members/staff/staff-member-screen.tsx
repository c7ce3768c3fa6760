import { fullName, staffRoles, type StaffMember, type StaffRole } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { useUser } from '../../../data';
import type { ScreenProps } from '../../../shell';
import {
  Banner,
  Button,
  ChoiceField,
  confirm,
  QueryScreen,
  Screen,
  toast,
  useAction,
} from '../../../ui';
import { useT } from '../locales';
import { changeStaff, inviteAgain, useStaffMember } from '../staff-calls';

export function StaffMemberDetail({ person }: { person: StaffMember }): ReactElement {
  const t = useT();
  const name = fullName(person);
  const deactivated = person.status === 'deactivated';
  const ownWarning = useUser().id === person.id ? t('staff.ownAccount') : undefined;

  const changeRole = useAction(async (role: StaffRole) => {
    if (role === person.role) return;
    const sure = await confirm({
      title: t(`staff.make.${role}`, { name }),
      message: ownWarning ?? t(`roleRights.${role}`),
      confirmLabel: t('staff.changeRole'),
    });
    if (sure) await changeStaff(person.id, { role });
  });
  const deactivate = useAction(async () => {
    const sure = await confirm({
      title: t('staff.deactivateTitle', { name }),
      message: ownWarning ?? t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      danger: true,
    });
    if (sure) await changeStaff(person.id, { active: false });
  });
  const reactivate = useAction(() => changeStaff(person.id, { active: true }));
  const sendAgain = useAction(async () => {
    await inviteAgain(person.id);
    toast(t('staff.sent'));
  });

  return (
    <Screen
      title={name}
      subtitle={person.email}
      gap="card"
      footer={
        deactivated ? (
          <Button label={t('staff.reactivate')} busy={reactivate.busy} onPress={reactivate.run} />
        ) : (
          <Button
            kind="danger"
            label={t('staff.deactivate')}
            busy={deactivate.busy}
            onPress={deactivate.run}
          />
        )
      }
    >
      {person.status === 'invited' && (
        <Banner
          tone="wait"
          title={t('staff.invited')}
          message={t('staff.invitedMessage')}
          action={{ label: t('staff.sendAgain'), onPress: sendAgain.run }}
        />
      )}
      {deactivated && (
        <Banner title={t('staff.deactivated')} message={t('staff.deactivatedMessage')} />
      )}
      <ChoiceField
        label={t('staff.role')}
        hint={t(`roleRights.${person.role}`)}
        options={staffRoles.map((value) => ({ value, label: t(`role.${value}`) }))}
        value={person.role}
        onChange={(role) => void changeRole.run(role)}
      />
    </Screen>
  );
}

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('staff.title')} query={useStaffMember(route.params.id)}>
      {(person) => <StaffMemberDetail person={person} />}
    </QueryScreen>
  );
}
