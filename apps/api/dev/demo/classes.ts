import type { Demo } from './demo.js';

export async function loadClasses(_demo: Demo): Promise<void> {}
