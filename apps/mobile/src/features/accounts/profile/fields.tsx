import {
  birthYearSchema,
  goals,
  profileSchema,
  sexes,
  type Goal,
  type Profile,
  type StaffProfile,
} from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { z } from 'zod';
import { clock } from '../../../data';
import { FormChoice, FormNumber, FormText, type AppForm, type IconName } from '../../../ui';
import { useT } from '../locales';

type AboutMember = Pick<Profile, 'firstName' | 'sex' | 'birthYear' | 'goal'>;

export function aboutMemberSchema(): z.ZodType<AboutMember> {
  return profileSchema
    .pick({ firstName: true, sex: true, goal: true })
    .extend({ birthYear: birthYearSchema(clock.now()) });
}

export const goalIcons: Record<Goal, IconName> = {
  lose_weight: 'flame-outline',
  build_muscle: 'barbell-outline',
  tone: 'body-outline',
  general_fitness: 'heart-outline',
};

function FirstNameField<Values extends FieldValues>(props: {
  form: AppForm<Values>;
  name: Path<Values>;
}): ReactElement {
  const t = useT();
  return <FormText {...props} kind="name" autoComplete="given-name" label={t('firstName')} />;
}

export function StaffFields({ form }: { form: AppForm<StaffProfile> }): ReactElement {
  const t = useT();
  return (
    <>
      <FirstNameField form={form} name="firstName" />
      <FormText
        form={form}
        name="lastName"
        kind="name"
        autoComplete="family-name"
        label={t('lastName')}
        optional
      />
    </>
  );
}

export function MemberFields({ form }: { form: AppForm<AboutMember> }): ReactElement {
  const t = useT();
  return (
    <>
      <FirstNameField form={form} name="firstName" />
      <FormChoice
        form={form}
        name="sex"
        label={t('sex')}
        options={sexes.map((value) => ({ value, label: t(`sexes.${value}`) }))}
      />
      <FormNumber form={form} name="birthYear" label={t('birthYear')} whole />
      <FormChoice
        form={form}
        name="goal"
        label={t('goal')}
        options={goals.map((value) => ({
          value,
          label: t(`goals.${value}`),
          icon: goalIcons[value],
        }))}
      />
    </>
  );
}
