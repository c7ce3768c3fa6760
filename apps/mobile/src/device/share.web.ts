import { MINUTE } from '@spotset/core';
import { setStringAsync } from 'expo-clipboard';
import type { SharedFile, ShareOutcome } from './share-types';

export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (dismissed) return 'shared';
    await setStringAsync(text);
    return 'copied';
  }
}

/** Downloads the file. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
