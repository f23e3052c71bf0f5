import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,packages}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
