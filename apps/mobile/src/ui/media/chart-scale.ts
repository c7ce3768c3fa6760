export interface ChartScale {
  from: number;
  step: number;
  sections: number;
}

const ROUND_STEPS = [1, 2, 5, 10];
const WANTED_SECTIONS = 3;
const FINEST_STEP = 0.1;

/** An axis of round numbers that holds the values closely, so that a small change can be seen. */
export function chartScale(values: readonly number[]): ChartScale {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max((high - low) / WANTED_SECTIONS || 1, FINEST_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= rough) ?? 1);
  const lowest = Math.ceil(low / step) - 1;
  const first = low >= 0 ? Math.max(0, lowest) : lowest;
  return { from: first * step, step, sections: Math.floor(high / step) + 1 - first };
}
