import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { all } = parseArgs({ options: { all: { type: 'boolean' } } }).values;
const unlessAll = (selection: string) => (all ? '' : selection);

const report = path.resolve('.cache/test-report.json');

const checks = [
  'npm run types',
  'npm run lint',
  'npx prettier --check --log-level warn .',
  'npm run imports',
];

const steps = [
  'npm run build',
  'npm run unused',
  'npm run build:phones -w frontend',
  `npm run test:server -- --reporter=default --reporter=json --outputFile="${report}" ${unlessAll('--project server --project isolated')}`,
  `npm run test:app -- --json --outputFile="${report}"`,
  `npx playwright test --reporter=list,json ${unlessAll('--project pc --project phone')}`,
];

/** Jest and Vitest write the first pair of counts, and Playwright the second. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

let passed = 0;
let failed = 0;
const failedCommands: string[] = [];

/** A command that fails without naming a test counts as one failure. */
function tally(command: string, succeeded: boolean, counts: Report = {}) {
  passed += counts.numPassedTests ?? counts.stats?.expected ?? 0;
  if (succeeded) return;
  failed += counts.numFailedTests || counts.stats?.unexpected || 1;
  failedCommands.push(command);
}

/** They have no time limits, so they take only the processor time that the steps leave unused. */
async function runChecks() {
  for (const check of checks) {
    const child = exec(check, (_error, stdout, stderr) => process.stdout.write(stdout + stderr));
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    await once(child, 'close');
    tally(check, child.exitCode === 0);
  }
}

async function runSteps() {
  for (const step of steps) {
    console.time(step);
    rmSync(report, { force: true });
    const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report };
    const child = spawn(step, { shell: true, stdio: 'inherit', env });
    await once(child, 'close');
    console.timeEnd(step);
    const counts = (existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {}) as Report;
    tally(step, child.exitCode === 0, counts);
  }
}

mkdirSync(path.dirname(report), { recursive: true });
console.time('In all');
await Promise.all([runChecks(), runSteps()]);
console.timeEnd('In all');

for (const command of failedCommands) console.error(`Failed: ${command}`);
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
