import type { Feature } from '../../shell';

export const library: Feature = {};
