import type { CalendarDate } from '@spotset/core';
import { fullName } from '@spotset/core/accounts';
import { changeScopes, type Impact } from '@spotset/core/classes';
import { closureOn } from '@spotset/core/club';
import { useToday } from '../../../data';
import { joined, useFormat } from '../../../i18n';
import type { Draft, Option, StockFieldSpec } from '../../../ui';
import { useClub } from '../../club/club-calls';
import { useCoaches } from '../../members/staff-calls';
import { t, useT } from '../locales';
import type { EditSessionForm } from './session-form';

type Shared = Omit<EditSessionForm, 'scope'>;
type Fields = (StockFieldSpec<Shared> | false)[];

/** The fields that adding a session and editing one have in common. */
export function useSessionFields(): Record<'when' | 'setup', (values: Draft<Shared>) => Fields> {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const coaches = useCoaches();
  const closures = useClub().data?.closures ?? [];
  const dateHint = (date: CalendarDate): string =>
    joined(format.date(date, 'long'), !!closureOn(closures, date) && t('timetable.closed'));
  return {
    when: ({ startDate }) => [
      {
        type: 'date',
        name: 'startDate',
        label: t('form.date'),
        min: today,
        hint: startDate ? dateHint(startDate) : undefined,
      },
      { type: 'time', name: 'time', label: t('form.time'), hint: t('form.timeHint') },
    ],
    setup: ({ coachId }) => [
      { type: 'text', name: 'room', label: t('form.room'), optional: true },
      {
        type: 'picker',
        name: 'coachId',
        label: t('form.coach'),
        optional: true,
        query: coaches,
        options: coaches.data?.map((coach) => ({ value: coach.id, label: fullName(coach) })),
      },
      !coachId && {
        type: 'text',
        kind: 'name',
        name: 'coachName',
        label: t('form.guest'),
        hint: t('form.guestHint'),
        optional: true,
      },
      { type: 'number', name: 'capacity', label: t('form.capacity'), whole: true },
      {
        type: 'number',
        name: 'bookingOpensHours',
        label: t('form.opens'),
        unit: t('form.opensUnit'),
        whole: true,
      },
    ],
  };
}

export function scopeOptions(): Option[] {
  return changeScopes.map((value) => ({ value, label: t(`scope.${value}`) }));
}

export function impactText({ members, sessions }: Impact): string {
  const told = members === 0 ? t('impact.nobody') : t('impact.told', { count: members });
  return sessions > 1 ? `${t('impact.sessions', { sessions })} ${told}` : told;
}
