import type { Feature } from '../../shell';

export const contact: Feature = {};
