import { userInfo } from 'node:os';
import pg from 'pg';

// A calendar date stays `YYYY-MM-DD`; pg would turn it into the server's local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);
// As psql does, sign in as the system's user when the address names none, even without $USER.
pg.defaults.user ||= userInfo().username;

export function connectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'spotset',
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Compiling a plan takes longer than any of our queries takes to run.
    options: '-c jit=off',
  };
}
