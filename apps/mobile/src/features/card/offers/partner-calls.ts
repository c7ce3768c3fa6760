import type { NewPartner, OfferInput, Partner, PartnerChange } from '@spotset/core/card';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, refresh } from '../../../data';
import { readAll } from '../../../data/read-all';

export const partnersKey = ['partners'];

/** All of them, so that the search and every partner's page work offline. */
export function usePartners({ enabled = true } = {}): UseQueryResult<Partner[]> {
  return useQuery({ queryKey: partnersKey, queryFn: () => readAll<Partner>('/partners'), enabled });
}

async function thenRefresh<Answer>(change: Promise<Answer>): Promise<Answer> {
  const answer = await change;
  await refresh(partnersKey);
  return answer;
}

export const partnerCalls = {
  add: (partner: NewPartner): Promise<Partner> => thenRefresh(api.post('/partners', partner)),
  change: (id: string, change: PartnerChange): Promise<Partner> =>
    thenRefresh(api.patch(`/partners/${id}`, change)),
  remove: (id: string): Promise<void> => thenRefresh(api.delete(`/partners/${id}`)),
  addOffer: (partnerId: string, offer: OfferInput): Promise<Partner> =>
    thenRefresh(api.post(`/partners/${partnerId}/offers`, offer)),
  changeOffer: (id: string, offer: OfferInput): Promise<Partner> =>
    thenRefresh(api.put(`/offers/${id}`, offer)),
  removeOffer: (id: string): Promise<void> => thenRefresh(api.delete(`/offers/${id}`)),
};
