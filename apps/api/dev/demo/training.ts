import type { Demo } from './demo.js';

export async function loadTraining(_demo: Demo): Promise<void> {}
