import type { Feature } from '../../shell';

export const notices: Feature = {};
