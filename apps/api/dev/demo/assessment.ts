import type { Demo } from './demo.js';

export async function loadAssessment(_demo: Demo): Promise<void> {}
