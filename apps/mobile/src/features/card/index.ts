import { accountTopics } from '@spotset/core/accounts';
import { cardTopics } from '@spotset/core/card';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { EditOfferScreen, NewOfferScreen } from './admin/offer-forms';
import { EditPartnerScreen, NewPartnerScreen } from './admin/partner-forms';
import { PartnerListScreen } from './admin/partner-list-screen';
import { PartnerOverviewScreen } from './admin/partner-overview';
import { ReportScreen } from './admin/report-screen';
import { DeskButton, ManagePartnerRows, ResetCardRow } from './admin/staff-entries';
import { holdersKey } from './desk/desk-calls';
import { DeskScreen } from './desk/desk-screen';
import { texts } from './locales';
import { OfferScreen } from './offers/offer-screen';
import { PartnerScreen } from './offers/partner-screen';
import { partnersKey } from './offers/partner-calls';
import { RedeemedPanel } from './offers/redeemed-panel';
import { redemptionsKey, UsedOffersScreen } from './offers/used-offers-screen';
import { cardKey } from './pass/card-calls';
import { CardButton, CardSummary } from './pass/card-entries';
import { CardKeeper } from './pass/card-keeper';
import { CardScreen } from './pass/card-screen';
import { EndingNotice } from './pass/ending-notice';

declare module '../../shell/routes' {
  interface Screens {
    Card: undefined;
    UsedOffers: undefined;
    Partner: { partnerId: string };
    Offer: { partnerId: string; offerId: string };
    CardDesk: undefined;
    ManagePartners: undefined;
    NewPartner: undefined;
    ManagePartner: { partnerId: string };
    EditPartner: { partnerId: string };
    NewOffer: { partnerId: string };
    EditOffer: { partnerId: string; offerId: string };
    RedemptionReport: undefined;
  }
}

const member = { roles: ['member'] } as const;
const staff = { roles: ['coach', 'admin'] } as const;
const admin = { roles: ['admin'] } as const;
const partnerLink = 'manage/partners/:partnerId';

export const card: Feature = {
  texts,
  screens: {
    Card: { getComponent: () => CardScreen, link: 'card', ...member },
    UsedOffers: { getComponent: () => UsedOffersScreen, link: 'card/used', ...member },
    Partner: { getComponent: () => PartnerScreen, link: 'partners/:partnerId', ...member },
    Offer: {
      getComponent: () => OfferScreen,
      link: 'partners/:partnerId/offers/:offerId',
      ...member,
    },
    CardDesk: { getComponent: () => DeskScreen, link: 'scan-card', ...staff },
    ManagePartners: { getComponent: () => PartnerListScreen, link: 'manage/partners', ...admin },
    NewPartner: { getComponent: () => NewPartnerScreen, link: 'manage/partners/new', ...admin },
    ManagePartner: { getComponent: () => PartnerOverviewScreen, link: partnerLink, ...admin },
    EditPartner: { getComponent: () => EditPartnerScreen, link: `${partnerLink}/edit`, ...admin },
    NewOffer: { getComponent: () => NewOfferScreen, link: `${partnerLink}/offers/new`, ...admin },
    EditOffer: {
      getComponent: () => EditOfferScreen,
      link: `${partnerLink}/offers/:offerId`,
      ...admin,
    },
    RedemptionReport: { getComponent: () => ReportScreen, link: 'manage/redemptions', ...admin },
  },
  slots: {
    homeCards: [{ getComponent: () => EndingNotice, order: 10, ...member }],
    headerButtons: [
      { getComponent: () => CardButton, order: 20, ...member },
      { getComponent: () => DeskButton, order: 20, ...staff },
    ],
    clubSections: [{ getComponent: () => CardSummary, order: 10, ...member }],
    manageClub: [{ getComponent: () => ManagePartnerRows, order: 40 }],
    memberExtras: [{ getComponent: () => ResetCardRow, order: 30, ...admin }],
  },
  live: {
    [accountTopics.account]: () => refresh(cardKey),
    [accountTopics.memberships]: () => refresh(holdersKey),
    [cardTopics.reset]: () => refresh(cardKey),
    [cardTopics.redeemed]: () => refresh(partnersKey, redemptionsKey),
    [cardTopics.partners]: () => refresh(partnersKey),
  },
  mounted: [CardKeeper, RedeemedPanel],
};
