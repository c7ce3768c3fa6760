import {
  accountTopics,
  IMPORT_MAX_BYTES,
  importLayoutSchema,
  type ImportLayout,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
} from '@spotset/core/accounts';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { isApiError, useLive } from '../../../data';
import { pickFile, type PickedFile } from '../../../device/pick';
import { errorText } from '../../../i18n';
import { t } from '../locales';
import { refreshMemberships } from '../membership-calls';
import { uploadMemberList } from './import-calls';

/** What the admin has said about how to read the file. */
type Reading = Pick<ImportOptions, 'columns' | 'dateOrder'>;

type ImportStage =
  | { at: 'start' }
  | { at: 'working'; progressId: string; step: 'uploading' | ImportProgress['step']; share: number }
  | { at: 'failed'; message: string; retry?: () => Promise<void> }
  | { at: 'columns'; layout: ImportLayout }
  | { at: 'dates'; layout: ImportLayout; example: string }
  | { at: 'report'; layout: ImportLayout; report: ImportReport };

interface MemberImport {
  file: PickedFile | null;
  stage: ImportStage;
  chooseFile: () => Promise<void>;
  /** Checks the file again, read another way. */
  readAs: (reading: Reading) => Promise<void>;
  apply: () => Promise<void>;
}

const FILE_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function stageAfter(error: unknown, retry: () => Promise<void>): ImportStage {
  if (isApiError(error, 'too_large')) return { at: 'failed', message: t('import.tooLarge') };
  if (!isApiError(error) || !error.code.startsWith('import_')) {
    return { at: 'failed', message: errorText(error), retry };
  }
  const layout = importLayoutSchema.safeParse(error.details).data;
  if (!layout) return { at: 'failed', message: errorText(error) };
  const example = error.details?.example;
  return typeof example === 'string' ? { at: 'dates', layout, example } : { at: 'columns', layout };
}

/** Every change of file or reading is a dry run. Only `apply` changes the list. */
export function useMemberImport(): MemberImport {
  const [chosen, setChosen] = useState<{ file: PickedFile; reading: Reading } | null>(null);
  const [stage, setStage] = useState<ImportStage>({ at: 'start' });

  function advance(progress: Omit<Extract<ImportStage, { at: 'working' }>, 'at'>): void {
    setStage((now) =>
      now.at === 'working' && now.progressId === progress.progressId
        ? { ...now, ...progress }
        : now,
    );
  }
  useLive(accountTopics.importProgress, ({ progressId, step, done, total }: ImportProgress) =>
    advance({ progressId, step, share: done / total }),
  );

  async function send(file: PickedFile, reading: Reading, dryRun: boolean): Promise<void> {
    const progressId = randomUUID();
    setChosen({ file, reading });
    if ((file.size ?? 0) > IMPORT_MAX_BYTES) {
      setStage({ at: 'failed', message: t('import.tooLarge') });
      return;
    }
    setStage({ at: 'working', progressId, step: 'uploading', share: 0 });
    try {
      const options = { ...reading, dryRun, skipRefused: true, progressId };
      const report = await uploadMemberList(file, options, (share) =>
        advance({ progressId, step: 'uploading', share }),
      );
      if (report.applied) refreshMemberships();
      setStage({ at: 'report', layout: report, report });
    } catch (error) {
      setStage(stageAfter(error, () => send(file, reading, dryRun)));
    }
  }

  return {
    file: chosen?.file ?? null,
    stage,
    chooseFile: async () => {
      const file = await pickFile(FILE_TYPES);
      if (file) await send(file, {}, true);
    },
    readAs: async (reading) => {
      if (chosen) await send(chosen.file, { columns: chosen.reading.columns, ...reading }, true);
    },
    apply: async () => {
      if (chosen) await send(chosen.file, chosen.reading, false);
    },
  };
}
