import { shiftDate } from '@spotset/core';
import { releaseQuerySchema, renewedUntil, type Membership } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { Chip, ChipRow, FormDate, FormSheet, toast, useAppForm, useFormField } from '../../../ui';
import { useT } from '../locales';
import { saveMembership } from './save-membership';

export type ValidityChange = 'renew' | 'end';

const RENEWAL_MONTHS = [12, 6, 3, 1];

interface ValiditySheetProps {
  membership: Membership;
  change: ValidityChange;
  onClose: () => void;
}

export function ValiditySheet({ membership, change, onClose }: ValiditySheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const shortcuts =
    change === 'renew'
      ? RENEWAL_MONTHS.map((count) => ({
          label: t('validity.months', { count }),
          date: renewedUntil(membership.validUntil, today, count),
        }))
      : [
          { label: t('validity.now'), date: shiftDate(today, -1) },
          { label: t('validity.tonight'), date: today },
        ];
  const form = useAppForm({
    schema: releaseQuerySchema,
    defaults: { validUntil: shortcuts[0]?.date },
    guard: false,
    onSubmit: async (values) => {
      if (!(await saveMembership(membership, values))) return false;
      toast(t('validity.saved', { date: format.date(values.validUntil) }));
      onClose();
      return true;
    },
  });
  const lastDay = useFormField(form, 'validUntil');
  const title = t(`validity.${change}.title`);

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={title}
      danger={change === 'end'}
      onClose={onClose}
    >
      <ChipRow label={title} exclusive wrap>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            exclusive
            label={label}
            selected={date === lastDay.value}
            onPress={() => lastDay.onChange(date)}
          />
        ))}
      </ChipRow>
      <FormDate
        form={form}
        name="validUntil"
        label={t('validity.lastDay')}
        hint={t(`validity.${change}.hint`, { date: format.date(membership.validUntil) })}
      />
    </FormSheet>
  );
}
