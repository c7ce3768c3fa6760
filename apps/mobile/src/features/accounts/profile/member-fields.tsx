import {
  birthYearSchema,
  goals,
  profileSchema,
  sexes,
  type Goal,
  type Profile,
} from '@spotset/core/accounts';
import type { ReactElement } from 'react';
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

export function MemberFields({ form }: { form: AppForm<AboutMember> }): ReactElement {
  const t = useT();
  return (
    <>
      <FormText
        form={form}
        name="firstName"
        kind="name"
        autoComplete="given-name"
        label={t('firstName')}
      />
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
