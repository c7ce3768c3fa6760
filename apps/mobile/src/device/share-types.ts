export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** `copied` means that there was no share sheet, and the screen should say where the text went. */
export type ShareOutcome = 'shared' | 'copied';
