import { statement } from '../platform/database/statement.js';

/** Holds these users' rows, by their ids, until the transaction ends. Booking takes the same lock. */
export const lockUsers = statement(
  'SELECT FROM users WHERE id = ANY($1::uuid[]) ORDER BY id FOR NO KEY UPDATE',
);
