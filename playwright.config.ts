import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@pabal/dev/chromium';
import { viewports } from './test/support/viewports';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  globalSetup: './backend/test/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'pc', use: { viewport: viewports.pc }, testIgnore: 'screens.spec.ts' },
    // Other flows choose their own widths, so they run once.
    { name: 'phone', use: { viewport: viewports.phone }, grep: /acceptance \d+:|@both-widths/ },
    { name: 'screens', testMatch: 'screens.spec.ts' },
  ],
});
