import type { Demo } from './demo.js';

export async function loadPrograms(_demo: Demo): Promise<void> {}
