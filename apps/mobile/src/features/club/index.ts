import type { Feature } from '../../shell';

export const club: Feature = {};
