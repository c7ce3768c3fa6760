import {
  closesNextDay,
  MAX_PERIODS_A_DAY,
  overlappingPeriods,
  type OpeningPeriod,
} from '@spotset/core/club';
import type { ReactElement } from 'react';
import { fieldErrorText, useFormat } from '../../i18n';
import { Button, Divider, Field, FieldPair, Inline, Stack, SwitchField, TimeField } from '../../ui';
import { dayLabel } from './day-label';
import { useT } from './locales';

const FIRST_PERIOD = { open: '07:00', close: '22:00' };
const BLANK_PERIOD = { open: '', close: '' };

interface DayHoursFieldProps {
  day: number;
  /** The whole week's. */
  hours: OpeningPeriod[];
  onChange: (hours: OpeningPeriod[]) => void;
}

const isFilled = (period: OpeningPeriod): boolean => period.open !== '' && period.close !== '';
const timesOf = (periods: OpeningPeriod[]): string =>
  periods.map(({ open, close }) => open + close).join();

export function DayHoursField({ day, hours, onChange }: DayHoursFieldProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const dayName = dayLabel(format, day);
  // In the order in which they were added: sorting would move a row while its time is typed.
  const periods = hours.filter((period) => period.day === day);
  const dayBefore = hours.filter((period) => period.day === day - 1);
  const overlapping = overlappingPeriods(hours.filter(isFilled));

  const setPeriods = (next: Omit<OpeningPeriod, 'day'>[]): void =>
    onChange([
      ...hours.filter((period) => period.day !== day),
      ...next.map((period) => ({ ...period, day })),
    ]);
  const faultOf = (period: OpeningPeriod): string | undefined => {
    if (!isFilled(period)) return fieldErrorText({ code: 'invalid_time' });
    return overlapping.includes(period) ? t('fieldErrors.hours_overlap') : undefined;
  };

  const periodRow = (period: OpeningPeriod, index: number): ReactElement => {
    const names = { day: dayName, number: index + 1 };
    const setTime = (end: 'open' | 'close') => (time: string | null) =>
      setPeriods(
        periods.map((other) => (other === period ? { ...period, [end]: time ?? '' } : other)),
      );
    const pastMidnight = closesNextDay(period) && period.close !== '00:00';
    return (
      <Field
        key={index}
        label={dayName}
        hideLabel
        error={faultOf(period)}
        hint={pastMidnight ? t('edit.nextDay', { day: format.weekday(day + 1) }) : undefined}
      >
        <FieldPair>
          <TimeField
            hideLabel
            label={t('edit.opens', names)}
            value={period.open || null}
            onChange={setTime('open')}
          />
          <TimeField
            hideLabel
            label={t('edit.closes', names)}
            value={period.close || null}
            onChange={setTime('close')}
          />
        </FieldPair>
      </Field>
    );
  };
  const shortcuts = [
    periods.length > 0 &&
      periods.length < MAX_PERIODS_A_DAY && {
        label: t('edit.addPeriod'),
        onPress: () => setPeriods([...periods, BLANK_PERIOD]),
      },
    periods.length > 1 && {
      label: t('edit.removePeriod'),
      onPress: () => setPeriods(periods.slice(0, -1)),
    },
    dayBefore.length > 0 &&
      timesOf(dayBefore) !== timesOf(periods) && {
        label: t('edit.copy', { day: format.weekday(day - 1) }),
        onPress: () => setPeriods(dayBefore),
      },
  ].filter((shortcut) => shortcut !== false);

  return (
    <Stack role="group" aria-label={dayName} gap="sm">
      <Divider />
      <SwitchField
        label={dayName}
        hint={periods.length === 0 ? t('hours.closed') : undefined}
        value={periods.length > 0}
        onChange={(open) => setPeriods(open ? [FIRST_PERIOD] : [])}
      />
      {periods.map(periodRow)}
      {shortcuts.length > 0 && (
        <Inline justify="between" wrap>
          {shortcuts.map((shortcut) => (
            <Button key={shortcut.label} kind="link" {...shortcut} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
