import type { Feature } from '../../shell';
import { texts } from './locales';

/** It has no screen of its own: other features use its fields and its texts for refusals. */
export const media: Feature = {
  texts,
};
