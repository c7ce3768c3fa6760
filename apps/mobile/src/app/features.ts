import { accounts } from '../features/accounts';
import { assessment } from '../features/assessment';
import { card } from '../features/card';
import { classes } from '../features/classes';
import { club } from '../features/club';
import { contact } from '../features/contact';
import { home } from '../features/home';
import { library } from '../features/library';
import { media } from '../features/media';
import { members } from '../features/members';
import { notices } from '../features/notices';
import { programs } from '../features/programs';
import { referrals } from '../features/referrals';
import { sync } from '../features/sync';
import { training } from '../features/training';
import type { Feature } from '../shell';
import { hubs } from './hubs';

export const features: readonly Feature[] = [
  accounts,
  assessment,
  card,
  classes,
  club,
  contact,
  home,
  hubs,
  library,
  media,
  members,
  notices,
  programs,
  referrals,
  sync,
  training,
];
