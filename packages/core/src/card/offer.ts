import { z } from 'zod';
import {
  calendarDateSchema,
  failsAs,
  idSchema,
  instantSchema,
  textSchema,
  wholeNumberSchema,
} from '../index.ts';

/** Days, weeks (from Monday) and months are the club's calendar ones. */
export const limitPeriods = ['ever', 'day', 'week', 'month'] as const;
export type LimitPeriod = (typeof limitPeriods)[number];

export const MAX_OFFER_TITLE = 120;

const fields = {
  title: textSchema(MAX_OFFER_TITLE),
  terms: textSchema(1000, 0),
  /** The first and the last day on which it can be used. */
  startsOn: calendarDateSchema.nullable(),
  endsOn: calendarDateSchema.nullable(),
  /** Each member may use it `limitCount` times in this period. Null is no limit. */
  limitPer: z.enum(limitPeriods).nullable(),
  limitCount: wholeNumberSchema(1, 99),
};

export const offerInputSchema = z
  .object({
    title: fields.title,
    terms: fields.terms.default(''),
    startsOn: fields.startsOn.default(null),
    endsOn: fields.endsOn.default(null),
    limitPer: fields.limitPer.default(null),
    limitCount: fields.limitCount.default(1),
  })
  .refine(
    ({ startsOn, endsOn }) => startsOn === null || endsOn === null || startsOn <= endsOn,
    failsAs(
      { code: 'offer_ends_before_start', message: 'The last day is before the first.' },
      { path: ['endsOn'] },
    ),
  );
export type OfferInput = z.infer<typeof offerInputSchema>;

export const offerSchema = z.object({
  id: idSchema,
  ...fields,
  /** The reader's latest uses, latest first: `limitCount` at most, which is all the rule needs. */
  usedAt: z.array(instantSchema),
});
export type Offer = z.infer<typeof offerSchema>;
