import { fullName } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Avatar, ListFrame } from '../../../ui';
import { useT } from '../locales';
import { useStaff } from '../staff-calls';
import { InviteForm } from './invite-form';
import { StaffMemberDetail } from './staff-member-screen';

export function StaffScreen(): ReactElement {
  const t = useT();
  const query = useStaff();
  const badges = {
    active: null,
    invited: { label: t('staff.invited'), tone: 'wait' },
    deactivated: { label: t('staff.deactivated'), tone: 'neutral' },
  } as const;

  return (
    <ListFrame
      title={t('staff.title')}
      query={query}
      items={query.data}
      search
      row={(person) => ({
        title: fullName(person),
        subtitle: `${t(`role.${person.role}`)}\n${person.email}`,
        leading: <Avatar name={fullName(person)} />,
        badge: badges[person.status],
      })}
      empty={{ icon: 'id-card-outline', title: t('staff.empty') }}
      onOpen={({ id }) => navigate('StaffMember', { id })}
      detail={(person) => <StaffMemberDetail person={person} />}
      add={{
        label: t('staff.invite'),
        onPress: () => navigate('InviteStaff'),
        detail: <InviteForm />,
      }}
    />
  );
}
