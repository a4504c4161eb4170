import type { NoPreviewReason } from '@pabal/contract/previews';
import type { Tasks } from './tasks';

export type TaskName = keyof Tasks;

/** A file that cannot be read gives a `reason`, and is never an error. */
export type Outcome<Value> =
  { value: Value; reason?: undefined } | { value?: undefined; reason: NoPreviewReason; cause: string };

export type OutcomeOf<Name extends TaskName> = Outcome<Awaited<ReturnType<Tasks[Name]>>>;

export interface Question {
  task: TaskName;
  args: unknown[];
}

export interface Answer {
  outcome: Outcome<unknown>;
  /** The reader can go on with its file, but the next file deserves a fresh one. */
  isWorn: boolean;
}
