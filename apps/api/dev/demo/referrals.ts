import type { Demo } from './demo.js';

export async function loadReferrals(_demo: Demo): Promise<void> {}
