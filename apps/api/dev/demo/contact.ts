import type { Demo } from './demo.js';

export async function loadContact(_demo: Demo): Promise<void> {}
