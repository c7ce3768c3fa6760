import type { ThreadPhoto } from '@spotset/core/contact';
import { MAX_PRIVATE_PICTURE_MB, mediaErrors, MEGABYTE } from '@spotset/core/media';
import { useMutation } from '@tanstack/react-query';
import { api, ApiError } from '../../../data';
import { pickMedia, type PickedFile } from '../../../device/pick';
import { toastError } from '../../../ui';

interface PhotoPicker {
  pick: () => Promise<void>;
  uploading: boolean;
}

async function upload(file: PickedFile): Promise<ThreadPhoto> {
  if ((file.size ?? 0) > MAX_PRIVATE_PICTURE_MB * MEGABYTE) {
    const refusal = {
      ...mediaErrors.picture_too_large,
      details: { maxMb: MAX_PRIVATE_PICTURE_MB },
    };
    throw new ApiError(refusal.status, refusal);
  }
  const form = new FormData();
  form.append('file', file.part);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.post<ThreadPhoto>('/thread-photos', form, { headers, timeout: 0 });
}

/** Uploads a photo as soon as it is picked, so that a draft need only keep its id. */
export function usePhotoPicker(onUploaded: (photo: ThreadPhoto) => void): PhotoPicker {
  const { mutate, isPending } = useMutation({
    mutationFn: upload,
    onSuccess: onUploaded,
    onError: toastError,
  });
  return {
    pick: () =>
      pickMedia('image').then((file) => {
        if (file) mutate(file);
      }, toastError),
    uploading: isPending,
  };
}
