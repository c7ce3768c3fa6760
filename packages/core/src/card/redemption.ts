import { z } from 'zod';
import { idSchema, instantSchema } from '../index.ts';

/** One use of an offer, as the member sees it. */
export const redemptionSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  /** As it read when she used it. */
  offerTitle: z.string(),
  partnerId: idSchema,
  partnerName: z.string(),
  redeemedAt: instantSchema,
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const reportQuerySchema = z.object({
  /** This year when it is left out. */
  year: z.coerce.number().int().min(2000).max(2199).optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const reportRowSchema = z.object({
  /** `YYYY-MM`, in club time. */
  month: z.string(),
  partnerName: z.string(),
  offerId: idSchema,
  offerTitle: z.string(),
  redemptions: z.number(),
  /** How many different members they came from. */
  members: z.number(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

export const redemptionReportSchema = z.object({
  year: z.number(),
  /** From this year back to that of the first redemption. */
  years: z.array(z.number()),
  /** The latest month first, and in it the most used offer. */
  rows: z.array(reportRowSchema),
});
export type RedemptionReport = z.infer<typeof redemptionReportSchema>;
