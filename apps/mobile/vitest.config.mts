import { defineConfig } from 'vitest/config';

const BUILD_TESTS = 'test/config/**/*.test.ts';
const BUILD_TIMEOUT_MS = 600_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,test}/**/*.test.ts'],
          exclude: [BUILD_TESTS],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'build',
          include: [BUILD_TESTS],
          testTimeout: BUILD_TIMEOUT_MS,
          hookTimeout: BUILD_TIMEOUT_MS,
        },
      },
    ],
  },
});
