import { z } from 'zod';
import { failsAs, idSchema, instantSchema, textSchema } from '../index.ts';

export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_MESSAGES_AN_HOUR = 30;

export const sideSchema = z.enum(['member', 'desk']);
export type Side = z.infer<typeof sideSchema>;

export const threadPhotoSchema = z.object({ id: idSchema, width: z.number(), height: z.number() });
export type ThreadPhoto = z.infer<typeof threadPhotoSchema>;

export const messageSchema = z.object({
  id: idSchema,
  /** From 1. A note has that of the message before it, so that it leaves no gap for the member. */
  number: z.number(),
  side: sideSchema,
  note: z.boolean(),
  /** Null once the author has deleted her account. */
  authorId: idSchema.nullable(),
  /** The first name. */
  authorName: z.string().nullable(),
  body: z.string(),
  photo: threadPhotoSchema.nullable(),
  at: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    /** Chosen by the sender, so that a retry posts nothing twice. */
    id: idSchema,
    /** May be empty beside a photo. */
    body: textSchema(MAX_MESSAGE_LENGTH, 0),
    photoId: idSchema.optional(),
    /** For admins only, to write and to read. */
    note: z.boolean().optional(),
    /** The newest message that the admin knew. If another has written since, she is refused. */
    afterId: idSchema.optional(),
  })
  .refine(
    ({ body, photoId }) => body !== '' || photoId !== undefined,
    failsAs({ code: 'required', message: 'Write something or add a photo.' }, { path: ['body'] }),
  );
export type NewMessage = z.infer<typeof newMessageSchema>;

export const seenMarkSchema = z.object({ messageId: idSchema });
export type SeenMark = z.infer<typeof seenMarkSchema>;
