import { SECOND } from '@spotset/core';
import type { BookingState } from '@spotset/core/classes';
import { isOffline } from '../../../data';
import { sessionCalls } from '../calls';

const CHECK_TIMEOUT = 3 * SECOND;

/**
 * A call that got no answer may still have worked, so this asks what she holds in the session now.
 * It throws the error again if that was a refusal, or if the server is still out of reach.
 */
export async function heldAfter(error: unknown, sessionId: string): Promise<BookingState | null> {
  if (!isOffline(error)) throw error;
  try {
    return (await sessionCalls.read(sessionId, { timeout: CHECK_TIMEOUT })).myBooking;
  } catch {
    throw error;
  }
}
