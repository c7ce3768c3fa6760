import { emailSchema } from '@spotset/core';
import {
  membershipChangeSchema,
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

const claimedSchema = newMembershipSchema.extend({ accountEmail: emailSchema });

/** The form may have opened on an old copy, and must not write back what the admin left alone. */
function edited(opened: Membership, values: MembershipChange): MembershipChange {
  const differing = membershipChangeSchema
    .keyof()
    .options.filter((field) => field in values && values[field] !== opened[field]);
  return Object.fromEntries(differing.map((field) => [field, values[field]]));
}

function MemberForm({ membership }: { membership?: Membership }): ReactElement {
  const t = useT();
  const [opened] = useState(membership);
  return (
    <FormFrame<NewMembership & Pick<MembershipChange, 'accountEmail'>>
      title={membership ? t('member.edit') : t('form.newTitle')}
      schema={opened?.userId ? claimedSchema : newMembershipSchema}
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
        Boolean(opened?.userId) && {
          type: 'text',
          name: 'accountEmail',
          kind: 'email',
          label: t('form.accountEmail'),
          hint: t('form.accountEmailHint'),
        },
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
