import type { ReactElement } from 'react';
import { navigate, useTabParams } from '../../shell';
import { Screen, Tabs } from '../../ui';
import { useT } from './locales';
import { MyBookings } from './my-bookings/my-bookings';
import { Timetable } from './timetable/timetable';
import { useChosenDay } from './timetable/use-chosen-day';

function openClass(id: string): void {
  navigate('ClassDetail', { id });
}

function MemberTimetable(): ReactElement {
  const [date, setDate] = useChosenDay();
  return <Timetable date={date} onDateChange={setDate} onOpen={openClass} />;
}

export function ClassesScreen(): ReactElement {
  const t = useT();
  const [params, setParams] = useTabParams();
  const tab = params.tab === 'bookings' ? 'bookings' : 'timetable';
  const tabs = (
    <Tabs
      options={[
        { value: 'timetable', label: t('timetable.title') },
        { value: 'bookings', label: t('mine.title') },
      ]}
      value={tab}
      onChange={(chosen) => setParams({ tab: chosen })}
    />
  );
  return (
    <Screen title={t('title')} sticky={tabs} scroll={false}>
      {tab === 'bookings' ? <MyBookings /> : <MemberTimetable />}
    </Screen>
  );
}
