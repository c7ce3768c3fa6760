import type { Feature } from '../../shell';

export const training: Feature = {};
