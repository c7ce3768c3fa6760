import { MAX_PAGE_SIZE } from '@spotset/core';
import type {
  NewReferral,
  Referral,
  ReferralChange,
  ReferralPage,
  ReferralStatus,
} from '@spotset/core/referrals';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, refresh, usePagedList, type PagedList } from '../../data';
import { readAll } from '../../data/read-all';

export type OwnReferrals = Required<ReferralPage>;

export function refreshReferrals(): Promise<void> {
  return refresh(['referrals']);
}

/** Her code, and all the referrals that she has made. */
export function useOwnReferrals(): UseQueryResult<OwnReferrals> {
  return useQuery({
    queryKey: ['referrals', 'own'],
    queryFn: async () => {
      const page = await api.get<OwnReferrals>('/referrals', { params: { limit: MAX_PAGE_SIZE } });
      return page.next ? { ...page, items: await readAll<Referral>('/referrals') } : page;
    },
  });
}

export function useClubReferrals(status: ReferralStatus): PagedList<Referral> {
  return usePagedList({ queryKey: ['referrals', 'club'], path: '/referrals', params: { status } });
}

export async function enterReferral(referral: NewReferral): Promise<void> {
  await api.post('/referrals', referral);
  await refreshReferrals();
}

export async function advanceReferral(id: string, change: ReferralChange): Promise<void> {
  await api.patch(`/referrals/${id}`, change);
  await refreshReferrals();
}

export async function removeReferral(id: string): Promise<void> {
  await api.delete(`/referrals/${id}`);
  await refreshReferrals();
}
