import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { limits } from './limits';
import type { Answer, Outcome, OutcomeOf, Question, TaskName } from './messages';
import type { Tasks } from './tasks';

const worker = createRequire(import.meta.url).resolve('#reader');
const wholeFileTasks = new Set<TaskName>(['text', 'pagesAsPdf', 'textAsPdf', 'join']);

const OUT_OF_TIME = 'out of time';

/** A busy server may be to blame, so this is no verdict on the file. */
export const ranOutOfTime = (outcome: Outcome<unknown>) => outcome.reason && outcome.cause === OUT_OF_TIME;

/** A child process that does one task at a time, and is killed when one goes over its limits. */
export class ReaderProcess {
  isAlive = true;
  isWorn = false;
  #settle?: (outcome: Outcome<unknown>) => void;

  readonly #child = fork(worker, {
    cwd: path.dirname(worker),
    execArgv: [],
    // It parses strangers' files, so it gets none of the server's settings.
    env: {
      PANGOCAIRO_BACKEND: 'fontconfig',
      MALLOC_ARENA_MAX: '2',
      FONTCONFIG_FILE: process.env.FONTCONFIG_FILE,
    },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });

  constructor() {
    this.#child
      .on('message', ({ outcome, isWorn }: Answer) => {
        this.isWorn = isWorn;
        this.#settle?.(outcome);
      })
      .on('exit', (code, signal) => this.stop(signal ?? `exit code ${code}`, signal === 'SIGKILL'))
      .on('error', (error) => this.stop(error.message))
      .unref();
    this.#child.channel?.unref();
  }

  async ask<Name extends TaskName>(task: Name, ...args: Parameters<Tasks[Name]>) {
    if (!this.isAlive) throw new Error('The reader has ended');
    const allowedMs = wholeFileTasks.has(task) ? limits.wholeFileMs : limits.openingMs;
    const deadline = setTimeout(() => this.stop(OUT_OF_TIME, true), allowedMs);
    try {
      return (await new Promise<Outcome<unknown>>((settle) => {
        this.#settle = settle;
        // A message only fails to go when the process has died, and its exit says why.
        this.#child.send({ task, args } satisfies Question, () => {});
      })) as OutcomeOf<Name>;
    } finally {
      clearTimeout(deadline);
      this.#settle = undefined;
    }
  }

  stop(cause = 'stopped', isOverLimit = false) {
    this.isAlive = false;
    this.#child.kill('SIGKILL');
    this.#settle?.({ reason: isOverLimit ? 'too_large' : 'damaged', cause });
  }
}
