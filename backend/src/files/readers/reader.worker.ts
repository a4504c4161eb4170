import { Worker } from 'node:worker_threads';
import { limits } from './limits';
import type { Answer, Outcome, Question } from './messages';
import { Unreadable } from './open-document';
import { tasks } from './tasks';

// On a thread of its own, so that it acts even while a library is stuck in a loop.
const watchdog = `
  const { memoryBytes, serverPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > memoryBytes || process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
  }, 25);`;
new Worker(watchdog, {
  eval: true,
  execArgv: [],
  workerData: { memoryBytes: limits.memoryBytes, serverPid: process.ppid },
}).unref();

let hasTrapped = false;

async function perform({ task, args }: Question): Promise<Outcome<unknown>> {
  try {
    return { value: await (tasks[task] as (...args: unknown[]) => unknown)(...args) };
  } catch (error) {
    // WebAssembly that has trapped leaves its memory in an unknown state.
    hasTrapped ||= error instanceof Error && error.name === 'RuntimeError';
    return { reason: error instanceof Unreadable ? error.reason : 'damaged', cause: String(error) };
  }
}

process.on('message', (question: Question) => {
  void perform(question).then((outcome) => {
    const isWorn = hasTrapped || process.memoryUsage.rss() > limits.memoryBytes / 2;
    process.send?.({ outcome, isWorn } satisfies Answer);
  });
});

// PDF.js fetches ahead, and in a damaged file those promises fail with nobody waiting for them.
process.on('unhandledRejection', () => {});

// A signal to the whole group must not fail the file in hand. The reader ends when the server does.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());
