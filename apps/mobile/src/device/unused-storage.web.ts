import { DATABASE_PAGE_BYTES } from './sqlite';

type Folder = FileSystemDirectoryHandle & {
  values(): AsyncIterable<FileSystemFileHandle | FileSystemDirectoryHandle>;
};

async function holdsData(
  entry: FileSystemFileHandle | FileSystemDirectoryHandle,
): Promise<boolean> {
  if (entry.kind === 'file') return (await entry.getFile()).size >= DATABASE_PAGE_BYTES;
  for await (const inner of (entry as Folder).values()) {
    if (await holdsData(inner)) return true;
  }
  return false;
}

/**
 * A first start that is cut short can leave SQLite's files half made, and it never finishes them.
 * They are removed only if nothing was ever stored in them.
 */
export async function clearUnusedStorage(): Promise<void> {
  const root = (await navigator.storage.getDirectory()) as Folder;
  if (await holdsData(root)) return;
  for await (const { name } of root.values()) await root.removeEntry(name, { recursive: true });
}
