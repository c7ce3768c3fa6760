// Vitest compiles what a test imports, but not the entry of a thread that the server starts.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) await import('@swc-node/register/esm-register');
