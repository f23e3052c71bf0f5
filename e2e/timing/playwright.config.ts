import { defineConfig } from '@playwright/test';
import { createBaseConfig } from '../support/environment';

export default defineConfig(createBaseConfig({ hasDemoData: true }), {
  testDir: '.',
  testMatch: '*.timing.ts',
  timeout: 600_000,
});
