import { defineConfig } from 'vitest/config';

const limits = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000 }, requireAssertions: true },
};

// These spy on a module or need readers of their own. The others share one load of the server's modules.
const isolated = ['backend/src/auth/passwords.test.ts', 'backend/src/files/readers/{fonts,limits}.test.ts'];

// Faults, damaged and real files, and backups. `npm test` runs these only with `--all`.
const long = [
  'backend/test/faults/*.test.ts',
  'backend/src/files/readers/{mutations,samples}.test.ts',
  'dev/releases/*.test.ts',
];

export default defineConfig({
  test: {
    globalSetup: 'backend/test/global-setup.ts',
    // Each worker holds up to twenty connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 3,
    projects: [
      { test: { ...limits, name: 'isolated', include: isolated } },
      { test: { ...limits, name: 'long', isolate: false, include: long } },
      {
        test: {
          ...limits,
          name: 'server',
          isolate: false,
          include: ['{contract,backend,dev}/**/*.test.ts'],
          exclude: ['**/node_modules', 'dev/app', ...long, ...isolated],
        },
      },
    ],
  },
});
