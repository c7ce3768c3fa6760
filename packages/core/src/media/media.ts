import { z } from 'zod';
import { defineErrors, failsAs, idSchema, textSchema } from '../index.ts';

export const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_MB = 500;
export const MAX_PICTURE_MB = 40;
export const MAX_PRIVATE_PICTURE_MB = 15;

export const videoTypes = ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm'];
export const pictureTypes = ['image/jpeg', 'image/png', 'image/webp'];

const mediaKindSchema = z.enum(['video', 'image']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaSchema = z.object({
  id: idSchema,
  /** What a record stores: `/media/<id>.<extension>`. With no host in it, a club can move. */
  url: z.string(),
  kind: mediaKindSchema,
  contentType: z.string(),
  size: z.number(),
});
export type Media = z.infer<typeof mediaSchema>;

/** What a form's field holds while its file is on the way, so that the form cannot be saved yet. */
export const UPLOAD_RUNNING = 'uploading';

/** A field that holds a video or a picture: an upload's `url`, or a full web address. */
export const mediaAddressSchema = textSchema(2000)
  .refine(
    (address) => address !== UPLOAD_RUNNING,
    failsAs({ code: 'upload_running', message: 'The upload has not finished.' }),
  )
  .regex(/^(\/media\/[\w-]+(\.\w+)?|https?:\/\/\S+)$/);

export function mediaKindOf(address: string): MediaKind {
  return /\.(jpe?g|png|webp|gif)($|\?)/i.test(address) ? 'image' : 'video';
}

/** Both refusals of size carry `details.maxMb`. */
export const mediaErrors = defineErrors({
  media_missing: [400, 'Send one file, as the multipart field "file".'],
  media_too_large: [413, 'The file is too large.'],
  media_unsupported: [415, 'Send an MP4, MOV or WebM video, or a JPEG, PNG or WebP picture.'],
  video_unreadable: [
    422,
    'The video is damaged, so its location cannot be erased. Export it again.',
  ],
  picture_too_large: [413, 'The picture is too large.'],
  picture_unsupported: [415, 'Send a JPEG, PNG or WebP picture.'],
  picture_unreadable: [422, 'The picture is damaged, or has too many pixels.'],
});
