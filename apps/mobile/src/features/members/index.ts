import type { Feature } from '../../shell';

export const members: Feature = {};
