import type { Feature } from '../../shell';
import { texts } from '../locales';
import { ClubHub } from './club-hub';
import { ManageHub } from './manage-hub';
import { ProgressHub, TrainHub } from './pane-hubs';

/** The tabs that belong to no one feature, and only gather the parts of several. */
export const hubs: Feature = {
  texts,
  tabs: {
    Train: { getComponent: () => TrainHub },
    Progress: { getComponent: () => ProgressHub },
    Club: { getComponent: () => ClubHub },
    Manage: { getComponent: () => ManageHub },
  },
};
