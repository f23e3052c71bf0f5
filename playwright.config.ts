import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './e2e/support/environment';

export default defineConfig(createBaseConfig({ hasDemoData: false }), {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
});
