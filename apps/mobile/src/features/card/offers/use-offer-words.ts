import type { Offer } from '@spotset/core/card';
import { joined, useFormat } from '../../../i18n';
import { useT } from '../locales';

interface OfferWords {
  /** "Twice a week". */
  limit: (offer: Pick<Offer, 'limitPer' | 'limitCount'>) => string;
  /** The limit, and the dates if it has any. */
  conditions: (offer: Offer) => string;
}

export function useOfferWords(): OfferWords {
  const t = useT();
  const format = useFormat();

  const times = (count: number): string =>
    t(count === 2 ? 'limit.twice' : 'limit.times', { count });
  const limit: OfferWords['limit'] = ({ limitPer, limitCount }) =>
    limitPer ? t(`limit.${limitPer}`, { times: times(limitCount) }) : t('limit.none');
  const dates = ({ startsOn, endsOn }: Offer): string | null => {
    if (startsOn && endsOn) return `${format.date(startsOn)} – ${format.date(endsOn)}`;
    if (endsOn) return t('offer.until', { date: format.date(endsOn) });
    return startsOn && t('offer.from', { date: format.date(startsOn) });
  };
  return { limit, conditions: (offer) => joined(limit(offer), dates(offer)) };
}
