import type { Demo } from './demo.js';

export async function loadCard(_demo: Demo): Promise<void> {}
