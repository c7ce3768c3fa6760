import { staffProfileSchema, type ProfileChange } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { useUser } from '../../../data';
import { FormSubmit, Screen, toast, useAppForm, useClose } from '../../../ui';
import { useT } from '../locales';
import { changeProfile } from '../me-calls';
import { aboutMemberSchema, MemberFields, StaffFields } from './fields';

function useSave(): (change: ProfileChange) => Promise<void> {
  const t = useT();
  const close = useClose();
  return async (change) => {
    await changeProfile(change);
    toast(t('profile.saved'));
    close();
  };
}

function MemberProfileForm(): ReactElement {
  const t = useT();
  const form = useAppForm({
    schema: aboutMemberSchema(),
    defaults: useUser(),
    onSubmit: useSave(),
  });
  return (
    <Screen
      title={t('profile.edit')}
      subtitle={t('profile.editHint')}
      gap="card"
      footer={<FormSubmit form={form} />}
    >
      <MemberFields form={form} />
    </Screen>
  );
}

function StaffProfileForm(): ReactElement {
  const t = useT();
  const form = useAppForm({ schema: staffProfileSchema, defaults: useUser(), onSubmit: useSave() });
  return (
    <Screen title={t('profile.edit')} gap="card" footer={<FormSubmit form={form} />}>
      <StaffFields form={form} />
    </Screen>
  );
}

export function EditProfileScreen(): ReactElement {
  return useUser().role === 'member' ? <MemberProfileForm /> : <StaffProfileForm />;
}
