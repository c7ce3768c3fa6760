/** Writes the migration that takes the existing ones to the entities. */
import { writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { openDatabase } from '../src/platform/database/open-database.js';
import { createScratchDatabase, dropDatabase } from './databases.js';
import { schemaChanges } from './schema-changes.js';

async function missingStatements(): Promise<string[]> {
  const url = await createScratchDatabase();
  try {
    const database = await openDatabase(url);
    const changes = await schemaChanges(database).finally(() => database.destroy());
    return changes.map(({ query, parameters }) => {
      const literal = `\`${query.replace(/[\\`]|\$\{/g, '\\$&')}\``;
      return parameters ? `${literal}, ${JSON.stringify(parameters)}` : literal;
    });
  } finally {
    await dropDatabase(url);
  }
}

const name = process.argv[2] ?? '';
if (!/^[a-z][a-z-]*$/.test(name)) throw new Error('Usage: npm run migration -- kebab-case-name');

const statements = await missingStatements();
if (statements.length === 0) {
  console.log('The entities and the migrations agree.');
} else {
  const stamp = Date.now();
  const className =
    name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase()) + stamp;
  const filepath = join(import.meta.dirname, `../src/migrations/${stamp}-${name}.ts`);
  const source = `import type { QueryRunner } from 'typeorm';
    import { ForwardMigration } from '../platform/database/forward-migration.js';

    export class ${className} extends ForwardMigration {
      async up(runner: QueryRunner): Promise<void> {
        ${statements.map((statement) => `await runner.query(${statement});`).join('\n')}
      }
    }`;
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
  console.log(
    `Wrote ${relative('.', filepath)}. Read it: a rename comes out as a drop and an add.`,
  );
}
