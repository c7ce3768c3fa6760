import { shiftDate, type CalendarDate } from '@spotset/core';
import { changeRefusal } from '@spotset/core/classes';
import { clock, notKept, queryClient } from '../../../data';
import { currentFormat } from '../../../i18n';
import { matchesSearch, type Option } from '../../../ui';
import { sessionCalls } from '../../classes/calls';
import { classKeys, classTypesQuery } from '../../classes/queries';

const PICKABLE_DAYS = 28;

export async function findSessions(typed: string, today: CalendarDate): Promise<Option[]> {
  const sessions = await queryClient.fetchQuery({
    queryKey: [...classKeys.all, 'ahead', today],
    queryFn: () => sessionCalls.list(today, shiftDate(today, PICKABLE_DAYS)),
    ...notKept,
  });
  const format = currentFormat();
  return sessions
    .filter((session) => session.bookingRequired && !changeRefusal(session, clock.now()))
    .map(({ id, className, startAt, room }) => ({
      value: id,
      label: `${className} · ${format.dateTime(startAt)}`,
      detail: room,
    }))
    .filter(({ label, detail }) => matchesSearch(typed, label, detail));
}

export async function findClassTypes(typed: string): Promise<Option[]> {
  return (await queryClient.fetchQuery(classTypesQuery))
    .filter(({ name }) => matchesSearch(typed, name))
    .map(({ id, name }) => ({ value: id, label: name }));
}
