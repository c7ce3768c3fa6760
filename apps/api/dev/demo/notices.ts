import type { Demo } from './demo.js';

export async function loadNotices(_demo: Demo): Promise<void> {}
