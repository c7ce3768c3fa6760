import { newMembershipSchema, type Membership } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame, QueryScreen } from '../../../ui';
import { useT } from '../locales';
import { addMembership, useMembership } from '../membership-calls';
import { saveMembership } from './save-membership';

function MemberForm({ membership }: { membership?: Membership }): ReactElement {
  const t = useT();
  return (
    <FormFrame
      title={membership ? t('member.edit') : t('form.newTitle')}
      schema={newMembershipSchema}
      defaults={membership ?? {}}
      onSubmit={(values) =>
        membership ? saveMembership(membership, values) : addMembership(values)
      }
      fields={[
        {
          type: 'text',
          name: 'memberNo',
          kind: 'reference',
          label: t('field.memberNo'),
          hint: membership?.userId ? t('form.numberInUse') : undefined,
        },
        { type: 'text', name: 'firstName', kind: 'name', label: t('field.firstName') },
        { type: 'text', name: 'lastName', kind: 'name', label: t('field.lastName') },
        {
          type: 'text',
          name: 'email',
          kind: 'email',
          optional: true,
          label: t('field.email'),
          hint: membership?.userId ? t('form.emailAfterSignUp') : t('form.emailBeforeSignUp'),
        },
        { type: 'date', name: 'validUntil', label: t('field.validUntil') },
      ]}
    />
  );
}

export function NewMemberScreen(): ReactElement {
  return <MemberForm />;
}

export function EditMemberScreen({ route }: ScreenProps<'EditMember'>): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('member.edit')} query={useMembership(route.params.id)}>
      {(membership) => <MemberForm membership={membership} />}
    </QueryScreen>
  );
}
