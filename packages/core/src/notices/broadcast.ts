import { z } from 'zod';
import { defineErrors, failsAs, idSchema, instantSchema, textSchema } from '../index.ts';

export const broadcastKinds = ['info', 'event'] as const;
export const broadcastAudiences = ['everyone', 'session', 'regulars'] as const;

const required = { code: 'required', message: 'This audience needs it.' };

/** Everyone; those booked or queued in `sessionId`; or the regulars of `classTypeId`. */
export const audienceSchema = z
  .object({
    audience: z.enum(broadcastAudiences).default('everyone'),
    sessionId: idSchema.nullable().default(null),
    classTypeId: idSchema.nullable().default(null),
  })
  .refine(
    ({ audience, sessionId }) => audience !== 'session' || sessionId !== null,
    failsAs(required, { path: ['sessionId'] }),
  )
  .refine(
    ({ audience, classTypeId }) => audience !== 'regulars' || classTypeId !== null,
    failsAs(required, { path: ['classTypeId'] }),
  );
export type Audience = z.infer<typeof audienceSchema>;

export const audienceSizeSchema = z.object({ size: z.number() });
export type AudienceSize = z.infer<typeof audienceSizeSchema>;

export const newBroadcastSchema = audienceSchema.safeExtend({
  /** Made by the caller. Sending the same again answers the broadcast that exists. */
  id: idSchema,
  kind: z.enum(broadcastKinds).default('info'),
  title: textSchema(120).overwrite((title) => title.replace(/\s+/g, ' ')),
  body: textSchema(4000),
  /** Null sends it now. */
  sendAt: instantSchema.nullable().default(null),
});
export type NewBroadcast = z.infer<typeof newBroadcastSchema>;

export const broadcastSchema = z.object({
  id: idSchema,
  kind: z.enum(broadcastKinds),
  title: z.string(),
  body: z.string(),
  audience: z.enum(broadcastAudiences),
  /** The class that the audience is drawn from, and the session's start if it is one session. */
  className: z.string().nullable(),
  classStartAt: instantSchema.nullable(),
  status: z.enum(['scheduled', 'sent', 'withdrawn']),
  sendAt: instantSchema,
  recipients: z.number(),
  /** Those whose app has fetched it, or to whom it was pushed or mailed. */
  received: z.number(),
  read: z.number(),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

/** To admins: a broadcast was scheduled, sent or withdrawn. */
export const BROADCASTS_TOPIC = 'broadcasts';

export const broadcastErrors = defineErrors({
  broadcast_already_sent: [409, 'The broadcast has been sent, so it cannot be withdrawn.'],
  broadcast_differs: [409, 'Another broadcast has this id already.'],
});
