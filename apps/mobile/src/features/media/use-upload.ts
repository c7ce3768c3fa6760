import type { Media, MediaKind } from '@spotset/core/media';
import { useEffect, useRef, useState } from 'react';
import { isApiError } from '../../data';
import { UNKNOWN_TYPE, type PickedFile } from '../../device/picked-file';
import { errorText } from '../../i18n';
import { useT } from './locales';
import { uploadMedia } from './upload-media';

interface Upload {
  /** Gives null if it failed or was stopped. */
  start: (file: PickedFile) => Promise<Media | null>;
  stop: () => void;
  progress: number;
  error: string | undefined;
}

const wrongKindTexts = {
  any: 'errors.media_unsupported',
  image: 'errors.picture_unsupported',
  video: 'notAVideo',
} as const;

/** A computer's file dialog lets any file through, whatever kind was asked for. */
function mayBe(kinds: MediaKind[], { mimeType }: PickedFile): boolean {
  return mimeType === UNKNOWN_TYPE || kinds.some((kind) => mimeType.startsWith(`${kind}/`));
}

/** One upload at a time, which ends with the component. */
export function useUpload(kind: MediaKind | 'any'): Upload {
  const t = useT();
  const kinds: MediaKind[] = kind === 'any' ? ['image', 'video'] : [kind];
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<string>();
  useEffect(() => () => running.current?.abort(), []);

  function refuseKind(): null {
    setError(t(wrongKindTexts[kind]));
    return null;
  }

  async function start(file: PickedFile): Promise<Media | null> {
    if (!mayBe(kinds, file)) return refuseKind();
    const { signal } = (running.current = new AbortController());
    setProgress(0);
    setError(undefined);
    try {
      const media = await uploadMedia(file, { signal, onProgress: setProgress });
      return kinds.includes(media.kind) ? media : refuseKind();
    } catch (thrown) {
      if (isApiError(thrown, 'media_unsupported')) return refuseKind();
      if (!signal.aborted) setError(errorText(thrown));
      return null;
    }
  }

  return { start, stop: () => running.current?.abort(), progress, error };
}
