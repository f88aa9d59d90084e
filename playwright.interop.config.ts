import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

/** Tests that need outside validators on PATH, and ABSAH_REFERENCE_DIRECTORY. */
export default defineConfig(baseConfig, { testMatch: '**/*.interop.ts' })
