import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend,dev}/**/*.test.ts'],
    exclude: ['**/node_modules', 'dev/app'],
    globalSetup: 'backend/test/global-setup.ts',
    // Each worker holds up to twenty connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 3,
    // Each file has a server and a database of its own, so the modules need loading only once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 }, requireAssertions: true },
  },
});
