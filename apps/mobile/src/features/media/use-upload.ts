import type { Media } from '@spotset/core/media';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../device/picked-file';
import { errorText } from '../../i18n';
import { uploadMedia } from './upload-media';

interface Upload {
  /** Gives null if it failed or was stopped. */
  start: (file: PickedFile) => Promise<Media | null>;
  stop: () => void;
  progress: number;
  error: string | undefined;
}

/** One upload at a time, which ends with the component. */
export function useUpload(): Upload {
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<string>();
  useEffect(() => () => running.current?.abort(), []);

  async function start(file: PickedFile): Promise<Media | null> {
    const { signal } = (running.current = new AbortController());
    setProgress(0);
    setError(undefined);
    try {
      return await uploadMedia(file, { signal, onProgress: setProgress });
    } catch (thrown) {
      if (!signal.aborted) setError(errorText(thrown));
      return null;
    }
  }

  return { start, stop: () => running.current?.abort(), progress, error };
}
