import type { Feature } from '../../shell';

export const classes: Feature = {};
