import type { Feature } from '../../shell';

export const media: Feature = {};
