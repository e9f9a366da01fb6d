import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each file has its own server and database, so files can share the cost of loading the modules.
const server = {
  include: ['server/src/**/*.test.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
  isolate: false,
};

/** A demo is always on SQLite, and postcodes are in files. */
const NEVER_ON_POSTGRES = ['server/src/demo/**', 'server/src/features/postcodes/**'];

export default defineConfig({
  test: {
    // The tests spend much of their time waiting on sockets and disks.
    maxWorkers: availableParallelism(),
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'scripts', include: ['scripts/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'sqlite', ...server } },
      {
        test: {
          name: 'postgres',
          ...server,
          exclude: NEVER_ON_POSTGRES,
          globalSetup: 'server/src/testing/postgres-setup.ts',
        },
      },
    ],
  },
});
