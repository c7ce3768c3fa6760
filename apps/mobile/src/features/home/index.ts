import type { Feature } from '../../shell';

export const home: Feature = {};
