import {
  indexAfter,
  plannedSession,
  type Enrolment,
  type PlannedSession,
  type Program,
} from '@spotset/core/programs';
import { queryClient, useUser } from '../../data';
import { readHistoryOfRef, useHistoryOfRef } from '../training/use-history';
import { ENROLMENT_KEY, readEnrolment, useEnrolment } from './enrolment-calls';
import { programCatalogue, usePrograms } from './use-programs';

export interface Progress {
  enrolment: Enrolment;
  program: Program;
  /** Undefined once the program is complete. */
  next: PlannedSession | undefined;
}

/** Where a member stands in her program, as the server knows it. */
export function useProgressOf(userId: string): Progress | undefined {
  const enrolment = useEnrolment(userId).data;
  const program = usePrograms().byId.get(enrolment?.programId ?? '');
  if (!enrolment || !program) return undefined;
  return { enrolment, program, next: plannedSession(program, enrolment.currentIndex) };
}

/**
 * The unfinished program that starting another would end. It asks the server, since this phone may
 * not have heard of it yet, and ending it cannot be undone.
 */
export async function readProgramUnderWay(userId: string): Promise<Program | undefined> {
  const [enrolment, programs] = await Promise.all([
    readEnrolment(userId),
    programCatalogue.reread(),
  ]);
  return programs.find(
    (program) =>
      program.id === enrolment?.programId && plannedSession(program, enrolment.currentIndex),
  );
}

/** Reads from the phone what `useOwnProgress` goes by. */
export async function readOwnProgress(userId: string): Promise<void> {
  const enrolment = queryClient.getQueryData<Enrolment | null>([ENROLMENT_KEY, userId]);
  if (enrolment) await readHistoryOfRef(enrolment.id);
}

/** Her own place. The history on this phone decides it, since that holds the unsent sessions too. */
export function useOwnProgress(): Progress | undefined {
  const onServer = useProgressOf(useUser().id);
  const entries = useHistoryOfRef(onServer?.enrolment.id ?? '');
  if (!onServer || !entries) return undefined;
  if (entries.length === 0) return onServer;

  const { enrolment, program } = onServer;
  const currentIndex = indexAfter(entries.map(({ programIndex }) => programIndex));
  return {
    enrolment: { ...enrolment, currentIndex },
    program,
    next: plannedSession(program, currentIndex),
  };
}
