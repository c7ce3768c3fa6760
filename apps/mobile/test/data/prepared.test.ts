import { expect, test } from 'vitest';
import { keepPrepared } from '../../src/data/prepared';

function sqlite(limit?: number) {
  const [prepared, finalized] = [[], []];
  const all = keepPrepared(async (sql) => {
    prepared.push(sql);
    return {
      executeAsync: async (params) => {
        if (params[0] === 'bad') throw new Error('constraint failed');
        return { getAllAsync: async () => JSON.parse(JSON.stringify(params)) };
      },
      finalizeAsync: async () => void finalized.push(sql),
    };
  }, limit);
  return { all, prepared, finalized };
}

test('a statement is prepared once, until it is the least recently used of too many', async () => {
  const { all, prepared, finalized } = sqlite(2);
  for (const sql of ['a', 'b', 'a', 'c', 'a']) expect(await all(sql, [sql])).toEqual([sql]);
  expect(prepared).toEqual(['a', 'b', 'c']);
  expect(finalized).toEqual(['b']);
});

test('a statement that failed is not used again', async () => {
  const { all, prepared, finalized } = sqlite();
  await expect(all('a', ['bad'])).rejects.toThrow('constraint failed');
  expect(await all('a', [1])).toEqual([1]);
  expect(prepared).toEqual(['a', 'a']);
  expect(finalized).toEqual(['a']);
});

test('two runs at once never share a statement, and only one is kept', async () => {
  const { all, prepared, finalized } = sqlite();
  await all('a', [0]);
  expect(await Promise.all([all('a', [1]), all('a', [2])])).toEqual([[1], [2]]);
  expect(prepared).toEqual(['a', 'a']);
  expect(finalized).toEqual(['a']);
});
