import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/configureFastCheck.ts'],
    // The date tests assign process.env.TZ, which has no effect in a worker thread.
    pool: 'forks',
    unstubEnvs: true,
    // The modules under test hold no state, so test files can share a process.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 30_000,
  },
});
