import { defineConfig } from '@playwright/test';
import { createBaseConfig } from '../support/environment';

export default defineConfig(createBaseConfig({ hasDemoData: true }), {
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 300_000,
});
