import {
  MAX_MEDIA_MB,
  MAX_PICTURE_MB,
  mediaErrors,
  MEGABYTE,
  videoTypes,
  type Media,
} from '@spotset/core/media';
import { api, ApiError } from '../../data';
import type { PickedFile } from '../../device/picked-file';

interface UploadOptions {
  /** The share that has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** A phone or browser shows the server's refusal only once it has sent the whole file. */
function refuseEarly(file: PickedFile): void {
  const [tooLarge, maxMb] = file.mimeType.startsWith('image/')
    ? [mediaErrors.picture_too_large, MAX_PICTURE_MB]
    : [mediaErrors.media_too_large, MAX_MEDIA_MB];
  if ((file.size ?? 0) > maxMb * MEGABYTE) {
    throw new ApiError(tooLarge.status, { ...tooLarge, details: { maxMb } });
  }
  if (file.mimeType.startsWith('video/') && !videoTypes.includes(file.mimeType)) {
    throw new ApiError(mediaErrors.media_unsupported.status, mediaErrors.media_unsupported);
  }
}

export async function uploadMedia(file: PickedFile, options: UploadOptions): Promise<Media> {
  refuseEarly(file);
  const form = new FormData();
  form.append('file', file.part);
  return api.post<Media>('/media', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: options.signal,
    onUploadProgress: ({ progress = 0 }) => options.onProgress(progress),
  });
}
