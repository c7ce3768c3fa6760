import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openDatabase } from '../../src/data/database';
import { memorySqlite } from '../support/memory-sqlite';

const first = 'CREATE TABLE counts (n INTEGER); INSERT INTO counts VALUES (0)';
const second = "ALTER TABLE counts ADD COLUMN unit TEXT DEFAULT 'kg'";
const counts = (...migrations) => [{ owner: 'counts', migrations }];

it('runs only the steps that a later release added, and none if one fails', async () => {
  const driver = await memorySqlite();
  await (await openDatabase(driver, counts(first))).run('UPDATE counts SET n = 5');

  await expect(openDatabase(driver, counts(first, second, 'NOT SQL'))).rejects.toThrow(
    'syntax error',
  );

  const latest = counts(first, second, (tx) => tx.run('UPDATE counts SET n = n * 2'));
  await openDatabase(driver, latest);
  expect(await (await openDatabase(driver, latest)).all('SELECT * FROM counts')).toEqual([
    { n: 10, unit: 'kg' },
  ]);
});

it('keeps exactly the transactions that succeed, however many run at once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean()), async (outcomes) => {
      const database = await openDatabase(await memorySqlite(), counts(first));
      await Promise.allSettled(
        outcomes.map((succeeds, index) =>
          database.transaction(
            async (tx) => {
              const row = await tx.first<{ n: number }>('SELECT n FROM counts');
              await tx.run('UPDATE counts SET n = ?', [row!.n + 1]);
              if (!succeeds) throw new Error('fails');
            },
            { urgent: index % 3 === 0 },
          ),
        ),
      );
      expect(await database.first('SELECT n FROM counts')).toEqual({
        n: outcomes.filter(Boolean).length,
      });
    }),
    { numRuns: 30 },
  );
});
