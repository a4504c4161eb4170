import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const report = path.resolve('.cache/test-report.json');

const steps = [
  'npx prettier --check --log-level warn .',
  'npm run lint',
  'npm run types',
  'npm run imports',
  'npm run build',
  'npm run unused',
  'npm run build:phones -w frontend',
  `npm run test:server -- --reporter=default --reporter=json --outputFile="${report}"`,
  `npm run test:app -- --json --outputFile="${report}"`,
  'npx playwright test --reporter=list,json',
];

/** Jest and Vitest write the first pair of counts, and Playwright the second. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

let passed = 0;
let failed = 0;
mkdirSync(path.dirname(report), { recursive: true });

for (const step of steps) {
  console.time(step);
  rmSync(report, { force: true });
  const { status } = spawnSync(step, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  console.timeEnd(step);
  const counts = (existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {}) as Report;
  passed += counts.numPassedTests ?? counts.stats?.expected ?? 0;
  if (status === 0) continue;
  // A step that fails without naming a test counts as one failure.
  failed += counts.numFailedTests || counts.stats?.unexpected || 1;
  console.error(`Failed: ${step}`);
}

console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
