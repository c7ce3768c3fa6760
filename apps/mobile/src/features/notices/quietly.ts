import { isApiError, report } from '../../data';

/** For work that is done again at the next catch-up, so that a failed call needs no word. */
export function quietly(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!isApiError(error)) report(error);
  });
}
