import { offerAvailability, type Offer } from '@spotset/core/card';
import { useToday, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import type { Tone } from '../../../ui';
import { useT } from '../locales';
import { useValidUntil } from '../pass/use-valid-until';

interface OfferStanding {
  tone: Tone;
  label: string;
  detail?: string;
}

/** Whether she can use the offer now, or when again, in words. */
export function useOfferStanding(offer: Offer): OfferStanding {
  const t = useT();
  const format = useFormat();
  const availability = offerAvailability(offer, {
    validUntil: useValidUntil(),
    today: useToday(),
    timeZone: useUser().clubTimeZone,
  });

  switch (availability.status) {
    case 'available': {
      const { usesLeft } = availability;
      const counted = usesLeft !== null && offer.limitCount > 1;
      return {
        tone: 'good',
        label: counted ? t('standing.left', { count: usesLeft }) : t('standing.available'),
        detail: t('standing.showCard'),
      };
    }
    case 'not_started':
      return {
        tone: 'wait',
        label: t('standing.starts', { date: format.date(availability.startsOn, 'short') }),
      };
    case 'used_up': {
      const { againOn } = availability;
      const [lastUse] = offer.usedAt;
      return {
        tone: againOn ? 'wait' : 'neutral',
        label: againOn
          ? t('standing.again', { date: format.date(againOn, 'short') })
          : t('standing.used'),
        detail: lastUse && t('standing.lastUsed', { when: format.dateTime(lastUse) }),
      };
    }
    case 'ended':
      return { tone: 'neutral', label: t('standing.ended') };
    case 'membership_expired':
      return { tone: 'neutral', label: t('standing.needsMembership') };
  }
}
