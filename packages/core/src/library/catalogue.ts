import { z } from 'zod';
import { pageQuerySchema } from '../index.ts';

/** Lists of exercises, machines and programs leave out the archived ones unless asked. */
export const catalogueQuerySchema = pageQuerySchema.extend({
  withArchived: z.stringbool().default(false),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;
