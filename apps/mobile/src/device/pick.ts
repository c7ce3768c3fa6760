import type { MediaKind } from '@spotset/core/media';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { UNKNOWN_TYPE, type PickedFile } from './picked-file';

export type { PickedFile };

function describe(uri: string, name: string, mimeType = UNKNOWN_TYPE, size?: number): PickedFile {
  // React Native's FormData streams a file from its address, given in the place of a Blob.
  const part: Partial<Blob> & { uri: string; name: string } = { uri, name, type: mimeType };
  return { uri, name, mimeType, size, part: part as Blob };
}

/** Null if she picks none. */
export async function pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes] });
  const asset = assets?.[0];
  return asset ? describe(asset.uri, asset.name, asset.mimeType, asset.size) : null;
}

/** From the photo library. An iPhone hands its HEIC photos over as JPEG. */
export async function pickMedia(...kinds: MediaKind[]): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kinds.map((kind) => `${kind}s` as const),
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const name = asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1);
  return describe(asset.uri, name, asset.mimeType, asset.fileSize);
}
