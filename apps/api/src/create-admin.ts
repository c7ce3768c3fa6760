import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { emailSchema } from '@spotset/core';
import { newPasswordSchema, PASSWORD_MIN_LENGTH } from '@spotset/core/accounts';
import { makeAdmin } from './accounts/staff/make-admin.js';
import { openDatabase } from './platform/database/open-database.js';
import { runCommand } from './platform/run-command.js';
import { readSettings } from './platform/settings.js';
import { StartError } from './platform/start-error.js';

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n.*/s, '');
  const password = await askPassword({ message: 'Password:', mask: true });
  if (password !== (await askPassword({ message: 'The same again:', mask: true }))) {
    throw new StartError('The two passwords differ.');
  }
  return password;
}

await runCommand(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new StartError('Usage: npm run create-admin -- EMAIL');
  const { databaseUrl } = readSettings(process.env);
  const password = newPasswordSchema.safeParse(await readPassword()).data;
  if (!password)
    throw new StartError(`The password must have ${PASSWORD_MIN_LENGTH} to 200 characters.`);

  const database = await openDatabase(databaseUrl);
  const outcome = await makeAdmin(database, email, password);
  await database.destroy();
  console.log(
    outcome === 'created'
      ? `${email} is now an admin, and signs in without a membership number.`
      : `${email} was on the staff already, and is now an admin with the new password.`,
  );
});
