import { defineConfig } from '@playwright/test'

import baseConfig from '../../playwright.config'

/** Captures every screen and state into `screenshots/<pass>/`, and scans each with axe. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  // Each test has its own users, and none advances the server's clock.
  fullyParallel: true,
  workers: '50%',
  timeout: 600_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en' },
    { name: 'id', use: { locale: 'id-ID', viewport: { width: 320, height: 640 } } },
  ],
})
