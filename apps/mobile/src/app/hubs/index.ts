import type { Feature } from '../../shell';
import { ClubHub } from './club-hub';
import { ManageHub } from './manage-hub';
import { ProgressHub, TrainHub } from './pane-hubs';

/** The tabs that belong to no one feature, and only gather the parts of several. */
export const hubs: Feature = {
  tabs: {
    Train: { component: TrainHub },
    Progress: { component: ProgressHub },
    Club: { component: ClubHub },
    Manage: { component: ManageHub },
  },
};
