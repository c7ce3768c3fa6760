import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { IconButton, Screen } from '../../../ui';
import { useT } from '../locales';
import { WithRoster } from '../roster/with-roster';
import { Timetable } from '../timetable/timetable';
import { useChosenDay } from '../timetable/use-chosen-day';

export function AdminTimetableScreen(): ReactElement {
  const t = useT();
  const [date, setDate] = useChosenDay();
  const openForm = (): void => navigate('NewClassSession', { date });
  const add = <IconButton kind="primary" icon="add" label={t('add.title')} onPress={openForm} />;
  return (
    <WithRoster>
      {(open, selectedId) => (
        <Screen title={t('timetable.title')} actions={add} scroll={false}>
          <Timetable
            date={date}
            onDateChange={setDate}
            onOpen={open}
            selectedId={selectedId}
            emptyAction={{ label: t('add.action'), onPress: openForm }}
          />
        </Screen>
      )}
    </WithRoster>
  );
}
