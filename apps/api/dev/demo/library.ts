import type { Demo } from './demo.js';

export async function loadLibrary(_demo: Demo): Promise<void> {}
