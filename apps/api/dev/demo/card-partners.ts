import type { Partner, OfferInput } from '@spotset/core/card';

export interface DemoOffer extends Partial<OfferInput> {
  /** Days from today. */
  startsIn?: number;
  endsIn?: number;
}

interface DemoPartner extends Pick<Partner, 'name' | 'category'> {
  logo?: string;
  offers: DemoOffer[];
}

function logo(ground: string, ink: string, path: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="224" height="224" viewBox="0 0 32 32">
    <rect width="32" height="32" fill="${ground}"/>
    <path d="${path}" fill="none" stroke="${ink}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

/** Made-up businesses. */
export const demoPartners: DemoPartner[] = [
  {
    name: 'Green Press Juice Bar',
    category: 'food',
    logo: logo('#C9F270', '#173514', 'M9 23C8 13 14 9 23 9c0 9-4 14-12 12M9 23l8-8'),
    offers: [
      {
        title: 'A free protein boost',
        terms: 'With any large smoothie.',
        limitPer: 'week',
        limitCount: 2,
      },
      {
        title: 'Your first juice is on us',
        terms: 'Any regular juice from the menu.',
        limitPer: 'ever',
      },
    ],
  },
  {
    name: 'Cadence Running Store',
    category: 'sport',
    logo: logo('#FF5C39', '#FFFFFF', 'm9 10 6 6-6 6m8-12 6 6-6 6'),
    offers: [
      { title: '15% off shoes and clothing', terms: 'Not on sale items or gift cards.' },
      {
        title: 'A free gait analysis',
        terms: 'Takes 20 minutes. Call ahead on Saturdays.',
        limitPer: 'ever',
        endsIn: 45,
      },
    ],
  },
  {
    name: 'Align Physio',
    category: 'health',
    logo: logo('#E8F4FF', '#1463C4', 'M16 8c-5 5 5 11 0 16M10 12h1m10 0h1M10 20h1m10 0h1'),
    offers: [
      {
        title: '20% off a sports massage',
        terms: 'By appointment, Monday to Friday.',
        limitPer: 'month',
      },
    ],
  },
  {
    name: 'Café Écluse',
    category: 'food',
    logo: logo(
      '#3B2418',
      '#F5D9B0',
      'M8 13h13v5a5 5 0 0 1-5 5h-3a5 5 0 0 1-5-5zm13 1h1a3 3 0 0 1 0 6h-2M12 8v2m5-2v2',
    ),
    offers: [{ title: 'A free coffee with breakfast', terms: 'Until 11:00.', limitPer: 'day' }],
  },
  {
    name: 'Still Water Spa',
    category: 'beauty',
    logo: logo('#0E4B52', '#A8F0E6', 'M7 11q4.5-4 9 0t9 0M7 16q4.5-4 9 0t9 0M7 21q4.5-4 9 0t9 0'),
    offers: [
      {
        title: 'Two sauna entries for one',
        terms: 'Weekdays only.',
        limitPer: 'month',
        startsIn: 10,
        endsIn: 70,
      },
    ],
  },
  {
    name: 'Quayside Cinema',
    category: 'leisure',
    offers: [{ title: '30% off on Tuesdays', terms: 'Up to two tickets.', limitPer: 'week' }],
  },
];
