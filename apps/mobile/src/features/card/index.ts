import type { Feature } from '../../shell';

export const card: Feature = {};
