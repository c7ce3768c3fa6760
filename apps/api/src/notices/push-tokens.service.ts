import { Injectable } from '@nestjs/common';
import { MAX_PUSH_TOKENS } from '@spotset/core/notices';
import { DataSource } from 'typeorm';
import { statement } from '../platform/database/statement.js';

const remove = statement(`
  UPDATE users
  SET "pushTokens" = array(SELECT token FROM unnest("pushTokens") token WHERE token <> ALL($1))
  WHERE "pushTokens" && $1::text[]`);

const prepend = statement(`
  UPDATE users
  SET "pushTokens" = (array_prepend($2::text, array_remove("pushTokens", $2)))[:${MAX_PUSH_TOKENS}]
  WHERE id = $1`);

@Injectable()
export class PushTokensService {
  constructor(private readonly database: DataSource) {}

  /** A token is one device's, so it leaves whoever used that device before. */
  register(userId: string, token: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await remove(tx, [token]);
      await prepend(tx, userId, token);
    });
  }

  async forget(tokens: string[]): Promise<void> {
    if (tokens.length > 0) await remove(this.database.manager, tokens);
  }
}
