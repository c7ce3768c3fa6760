import { MINUTE } from '@spotset/core';
import type { ImportOptions, ImportReport } from '@spotset/core/accounts';
import { api } from '../../../data';
import type { PickedFile } from '../../../device/pick';

const IMPORT_TIMEOUT = 10 * MINUTE;

export function uploadMemberList(
  file: PickedFile,
  { columns, ...options }: ImportOptions,
  onUploaded: (share: number) => void,
): Promise<ImportReport> {
  const form = new FormData();
  form.append('file', file.part);
  return api.post<ImportReport>('/memberships/import', form, {
    params: { ...options, columns: columns && JSON.stringify(columns) },
    timeout: IMPORT_TIMEOUT,
    onUploadProgress: ({ progress = 0 }) => onUploaded(progress),
  });
}
