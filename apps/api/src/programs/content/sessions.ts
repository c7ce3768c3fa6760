import type { WorkoutSession } from '@spotset/core/training';
import { builtInId } from '../../library/built-in-id.js';
import { fitnessSessions } from './fitness-sessions.js';
import { muscleSessions } from './muscle-sessions.js';
import { toneSessions } from './tone-sessions.js';
import { weightLossSessions } from './weight-loss-sessions.js';

const byKey = { ...fitnessSessions, ...muscleSessions, ...toneSessions, ...weightLossSessions };

export type SessionKey = keyof typeof byKey;

/** The club sessions that a new club starts with. */
export const builtInSessions: readonly WorkoutSession[] = Object.entries(byKey).map(
  ([key, plan]) => ({ id: builtInId('session', key), ...plan, ownerId: null, archived: false }),
);
