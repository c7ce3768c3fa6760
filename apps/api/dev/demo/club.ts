import type { Demo } from './demo.js';

export async function loadClub(_demo: Demo): Promise<void> {}
