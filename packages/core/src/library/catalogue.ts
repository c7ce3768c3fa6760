import { z } from 'zod';
import { idSchema, pageQuerySchema } from '../index.ts';

/** Lists of exercises, machines and programs leave out the archived ones unless asked. */
export const catalogueQuerySchema = pageQuerySchema.extend({
  withArchived: z.stringbool().default(false),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

/** With an id of the caller's, adding again after a lost answer replaces the first try. */
export const chosenIdSchema = idSchema.optional();
