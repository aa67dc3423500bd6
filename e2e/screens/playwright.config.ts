import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig(tests, {
  testMatch: 'capture.ts',
  globalSetup: '../support/global-setup.ts',
  timeout: 0,
});
