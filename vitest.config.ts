import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['spotset-source', 'node'] } },
  test: {
    setupFiles: ['packages/core/test/seed-properties.ts'],
    reporters: ['default', 'json'],
    outputFile: 'test-results/suites.json',
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['packages/core/test/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'mobile', include: ['apps/mobile/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['apps/api/test/**/*.test.ts'],
          execArgv: ['--import=./apps/api/test/compile-in-threads.js'],
          isolate: false,
        },
      },
    ],
  },
});
