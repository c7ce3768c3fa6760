import type { Feature } from '../../shell';

export const programs: Feature = {};
