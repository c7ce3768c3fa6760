import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chartScale } from '../../src/ui/media/chart-scale';

it('shows a small change in a large value', () => {
  expect(chartScale([80.4, 78.2])).toEqual({ from: 78, step: 1, sections: 3 });
});

it('holds every value within a few sections, and never goes below zero', () => {
  const hundredths = fc.integer({ min: 0, max: 5_000_000 }).map((value) => value / 100);
  fc.assert(
    fc.property(fc.array(hundredths, { minLength: 1 }), (values) => {
      const { from, step, sections } = chartScale(values);
      expect(from).toBeGreaterThanOrEqual(0);
      expect(from).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
      expect(from + step * sections).toBeGreaterThanOrEqual(Math.max(...values) - 1e-9);
      expect(sections).toBeGreaterThanOrEqual(1);
      expect(sections).toBeLessThanOrEqual(5);
    }),
  );
});
