import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

// Each install compiles SQLite, and the one from git builds the whole app too, so this is not part of `npm test`.
export default defineConfig(journeys, {
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  timeout: 20 * 60_000,
});
