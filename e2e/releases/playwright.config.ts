import { defineConfig } from '@playwright/test';
import suite from '../playwright.config';

export default defineConfig(suite, {
  testMatch: 'save-phones.ts',
  globalSetup: '../support/global-setup.ts',
});
