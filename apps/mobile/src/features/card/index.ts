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
  screens: {
    Card: { component: CardScreen, link: 'card', ...member },
    UsedOffers: { component: UsedOffersScreen, link: 'card/used', ...member },
    Partner: { component: PartnerScreen, link: 'partners/:partnerId', ...member },
    Offer: { component: OfferScreen, link: 'partners/:partnerId/offers/:offerId', ...member },
    CardDesk: { component: DeskScreen, link: 'scan-card', ...staff },
    ManagePartners: { component: PartnerListScreen, link: 'manage/partners', ...admin },
    NewPartner: { component: NewPartnerScreen, link: 'manage/partners/new', ...admin },
    ManagePartner: { component: PartnerOverviewScreen, link: partnerLink, ...admin },
    EditPartner: { component: EditPartnerScreen, link: `${partnerLink}/edit`, ...admin },
    NewOffer: { component: NewOfferScreen, link: `${partnerLink}/offers/new`, ...admin },
    EditOffer: { component: EditOfferScreen, link: `${partnerLink}/offers/:offerId`, ...admin },
    RedemptionReport: { component: ReportScreen, link: 'manage/redemptions', ...admin },
  },
  slots: {
    homeCards: [{ component: EndingNotice, order: 10, ...member }],
    headerButtons: [
      { component: CardButton, order: 20, ...member },
      { component: DeskButton, order: 20, ...staff },
    ],
    clubSections: [{ component: CardSummary, order: 10, ...member }],
    manageClub: [{ component: ManagePartnerRows, order: 40 }],
    memberExtras: [{ component: ResetCardRow, order: 30, ...admin }],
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
