import type { ReferralRule, ReferralRuleInput } from '@spotset/core/referrals';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, refresh } from '../../data';
import { readAll } from '../../data/read-all';

const PATH = '/referral-rules';
const queryKey = ['referral-rules'];

export function refreshRules(): Promise<void> {
  return refresh(queryKey);
}

export function useRules(): UseQueryResult<ReferralRule[]> {
  return useQuery({ queryKey, queryFn: () => readAll<ReferralRule>(PATH) });
}

export async function saveRule(id: string | undefined, rule: ReferralRuleInput): Promise<void> {
  await (id ? api.patch(`${PATH}/${id}`, rule) : api.post(PATH, rule));
  await refreshRules();
}

export async function removeRule(id: string): Promise<void> {
  await api.delete(`${PATH}/${id}`);
  await refreshRules();
}
