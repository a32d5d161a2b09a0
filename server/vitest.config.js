import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    setupFiles: 'test/support/matchers.js',
    // Each file has its own database and no module is mocked, so files can share
    // a worker's loaded modules.
    isolate: false,
    // A worker opens up to 32 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 30000,
    hookTimeout: 60000,
    expect: {poll: {timeout: 15000}},
  },
});
