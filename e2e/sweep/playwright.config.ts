import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

// A hundred screens in three looks take minutes, so this is not part of `npm test`.
export default defineConfig(journeys, {
  testDir: '.',
  testMatch: '*.sweep.ts',
  testIgnore: [],
  outputDir: '../../test-results',
});
