import fc from 'fast-check';
import { expect, it } from 'vitest';
import { judgeChange, stampAfter, type Version } from '../../src/sync/index.ts';

const minute = (count: number) => new Date(Date.UTC(2027, 0, 7, 0, count));

function record() {
  let version: Version | undefined;
  return (claimed: number, arrives: number, deleted = false) => {
    const verdict = judgeChange(
      version,
      { updatedAt: minute(claimed).toISOString(), deleted },
      minute(arrives),
    );
    if (verdict.status === 'applied') version = verdict.version;
    return verdict.status;
  };
}

it('lets the last write win, whenever it arrives', () => {
  const send = record();
  expect([send(5, 10), send(3, 11), send(7, 12), send(7, 13)]).toEqual([
    'applied',
    'outdated',
    'applied',
    'repeated',
  ]);
});

it('caps a clock that runs ahead, and its repeat wins neither before nor after that time', () => {
  const send = record();
  expect([send(60, 1), send(2, 2), send(60, 3), send(60, 99)]).toEqual([
    'applied',
    'applied',
    'repeated',
    'repeated',
  ]);
});

it('holds a deletion against any write, earlier or later', () => {
  const send = record();
  expect([send(5, 5), send(1, 6, true), send(9, 9), send(1, 9, true)]).toEqual([
    'applied',
    'applied',
    'outdated',
    'repeated',
  ]);
});

it('applies no change twice, whatever the clocks say', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(20), fc.nat(2)), { size: 'medium' }), (calls) => {
      const send = record();
      let now = 0;
      const applied = calls.filter(([claimed, wait]) => send(claimed, (now += wait)) === 'applied');
      expect(new Set(applied.map(([claimed]) => claimed)).size).toBe(applied.length);
    }),
  );
});

it('stamps an edit later than its version on a clock that runs behind', () => {
  expect(stampAfter(minute(0), minute(5).toISOString())).toBe('2027-01-07T00:05:00.001Z');
  expect(stampAfter(minute(9), minute(5).toISOString())).toBe(minute(9).toISOString());
});
