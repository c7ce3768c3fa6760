import { useEffect, type ReactNode } from 'react';
import { queryClient, report, useUser } from '../../../data';
import { discardChange, useRecords } from '../../../data/sync';
import { toast } from '../../../ui';
import { ENROLMENT_KEY } from '../../programs/enrolment-calls';
import { t } from '../locales';
import { metricRecords, METRICS_KEY } from '../metric-entries';
import { useMyMembers } from './member-calls';

function useForgetFetched(coachId: string): void {
  const members = useMyMembers().data;
  useEffect(() => {
    if (!members) return;
    const hers = new Set<unknown>([coachId, ...members.map(({ userId }) => userId)]);
    for (const key of [METRICS_KEY, ENROLMENT_KEY]) {
      queryClient.removeQueries({
        queryKey: [key],
        predicate: ({ queryKey: [, userId] }) => !hers.has(userId),
      });
    }
  }, [coachId, members]);
}

/** An unsent edit holds the member's values too, and can never be accepted now. */
function useDropForbidden(): void {
  const unsent = useRecords(metricRecords).data;
  const id = unsent?.find(({ refusal }) => refusal?.code === 'forbidden')?.id;
  useEffect(() => {
    if (!id) return;
    toast(t('coach.dropped'), { tone: 'bad' });
    discardChange(metricRecords, id).catch(report);
  }, [id]);
}

function Forgetting({ coachId }: { coachId: string }): null {
  useForgetFetched(coachId);
  useDropForbidden();
  return null;
}

/** Removes from a coach's device what it holds of members who are no longer hers. */
export function ForgetFormerMembers(): ReactNode {
  const { id, role } = useUser();
  return role === 'coach' && <Forgetting coachId={id} />;
}
