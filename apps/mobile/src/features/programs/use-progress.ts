import {
  indexAfter,
  plannedSession,
  type Enrolment,
  type PlannedSession,
  type Program,
} from '@spotset/core/programs';
import { useUser } from '../../data';
import { useHistoryOfRef } from '../training/use-history';
import { useEnrolment } from './enrolment-calls';
import { usePrograms } from './use-programs';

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
