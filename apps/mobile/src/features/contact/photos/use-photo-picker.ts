import type { ThreadPhoto } from '@spotset/core/contact';
import { MAX_PRIVATE_PICTURE_MB, mediaErrors, MEGABYTE } from '@spotset/core/media';
import { useMutation } from '@tanstack/react-query';
import { api, ApiError, isApiError, isOffline } from '../../../data';
import { pickMedia, type PickedFile } from '../../../device/pick';
import { toast, toastError } from '../../../ui';
import { t } from '../locales';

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
    onError: (error, file): void => {
      if (isApiError(error) && !isOffline(error) && error.status < 500) return toastError(error);
      const action = { label: t('unsent.retry'), onPress: (): void => mutate(file) };
      toast(t('photo.notUploaded'), { tone: 'bad', action });
    },
  });
  return {
    pick: () =>
      pickMedia('image').then((file) => {
        if (file) mutate(file);
      }, toastError),
    uploading: isPending,
  };
}
