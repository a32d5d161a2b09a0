import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    setupFiles: 'test/support/matchers.js',
    testTimeout: 30000,
    hookTimeout: 60000,
    expect: {poll: {timeout: 15000}},
  },
});
