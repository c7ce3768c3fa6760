/** How often a countdown is drawn. Its seconds do not turn when the clock's do. */
export const TICK_MS = 250;
