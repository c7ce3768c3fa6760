import {
  newMembershipSchema,
  type Membership,
  type MembershipChange,
  type NewMembership,
} from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame, QueryScreen } from '../../../ui';
import { useT } from '../locales';
import { addMembership, useMembership } from '../membership-calls';
import { saveMembership } from './save-membership';

/** The form may have opened on an old copy, and must not write back what the admin left alone. */
function edited(opened: Membership, values: NewMembership): MembershipChange {
  const differing = newMembershipSchema
    .keyof()
    .options.filter((field) => values[field] !== opened[field]);
  return Object.fromEntries(differing.map((field) => [field, values[field]]));
}

function MemberForm({ membership }: { membership?: Membership }): ReactElement {
  const t = useT();
  const [opened] = useState(membership);
  return (
    <FormFrame
      title={membership ? t('member.edit') : t('form.newTitle')}
      schema={newMembershipSchema}
      defaults={opened ?? {}}
      onSubmit={(values) =>
        membership && opened
          ? saveMembership(membership, edited(opened, values))
          : addMembership(values)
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
