export interface PickedFile {
  /** For a preview. */
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes, where the system tells it. */
  size: number | undefined;
  /** What to append to a `FormData` in order to upload it. */
  part: Blob;
}

export const UNKNOWN_TYPE = 'application/octet-stream';
