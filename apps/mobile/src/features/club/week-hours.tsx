import { weekdayOf } from '@spotset/core';
import { isAllDay, periodsOn, weekdays, type OpeningPeriod } from '@spotset/core/club';
import type { ReactElement } from 'react';
import { useToday } from '../../data';
import { useFormat } from '../../i18n';
import { Card, Dot, Inline, Text } from '../../ui';
import { dayLabel } from './day-label';
import { useT } from './locales';

export function WeekHours({ hours }: { hours: OpeningPeriod[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = weekdayOf(useToday());
  const periodText = (period: OpeningPeriod): string =>
    isAllDay(period)
      ? t('hours.allDay')
      : `${format.time(period.open)} – ${format.time(period.close)}`;

  return (
    <Card>
      {weekdays.map((day) => {
        const look =
          day === today ? ({ variant: 'bodyStrong' } as const) : ({ color: 'secondary' } as const);
        return (
          <Inline key={day} accessible justify="between" align="start" wrap>
            <Inline>
              <Text {...look}>{dayLabel(format, day)}</Text>
              {day === today && <Dot label={t('hours.today')} />}
            </Inline>
            <Text {...look} align="right" tabular>
              {periodsOn(hours, day).map(periodText).join('\n') || t('hours.closed')}
            </Text>
          </Inline>
        );
      })}
    </Card>
  );
}
