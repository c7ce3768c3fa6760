import type { Feature } from '../../shell';

export const assessment: Feature = {};
