import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.test.ts'],
    // Each file already keeps several processes busy.
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 60_000,
    reporters: 'verbose',
    disableConsoleIntercept: true,
    expect: { poll: { interval: 100, timeout: 120_000 } },
  },
});
