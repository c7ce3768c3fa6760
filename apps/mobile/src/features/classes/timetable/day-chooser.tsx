import { shiftDate, startOfDate, type CalendarDate } from '@spotset/core';
import type { ReactElement } from 'react';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { Button, DayStrip, IconButton, Inline, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { stripDates } from './days';

interface DayChooserProps {
  date: CalendarDate;
  today: CalendarDate;
  marks: Record<CalendarDate, string>;
  onChange: (date: CalendarDate) => void;
}

/** The day strip, and the way to other weeks. */
export function DayChooser({ date, today, marks, onChange }: DayChooserProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const away = format.awayFromClub(startOfDate(date, useUser().clubTimeZone));
  const dates = stripDates(date, today);
  return (
    <Stack gap="none">
      <Inline gap="none">
        <Stack gap="none" grow>
          <Text variant="label" color="muted">
            {format.date(date, 'month')}
          </Text>
          {away && (
            <Text variant="captionStrong" color="accent">
              {t('timetable.clubTime')}
            </Text>
          )}
        </Stack>
        {!dates.includes(today) && (
          <Button kind="link" label={t('today.title')} onPress={() => onChange(today)} />
        )}
        <IconButton
          kind="quiet"
          icon="chevron-back"
          label={t('timetable.previousWeek')}
          onPress={() => onChange(shiftDate(date, -7))}
        />
        <IconButton
          kind="quiet"
          icon="chevron-forward"
          label={t('timetable.nextWeek')}
          onPress={() => onChange(shiftDate(date, 7))}
        />
      </Inline>
      <DayStrip dates={dates} value={date} today={today} marks={marks} onChange={onChange} />
    </Stack>
  );
}
