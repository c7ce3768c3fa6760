import type { Feature } from '../../shell';

export const referrals: Feature = {};
