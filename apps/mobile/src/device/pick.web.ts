import type { MediaKind } from '@spotset/core/media';
import { getDocumentAsync } from 'expo-document-picker';
import { UNKNOWN_TYPE, type PickedFile } from './picked-file';

export type { PickedFile };

export async function pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
  const { file, uri } = assets?.[0] ?? {};
  if (!file || !uri) return null;
  return { uri, name: file.name, mimeType: file.type || UNKNOWN_TYPE, size: file.size, part: file };
}

export function pickMedia(...kinds: MediaKind[]): Promise<PickedFile | null> {
  return pickFile(kinds.map((kind) => `${kind}/*`));
}
