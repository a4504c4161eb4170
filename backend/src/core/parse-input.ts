import { errors } from '@pabal/contract/core/errors';
import { issuesIn } from '@pabal/contract/core/issues';
import type * as z from 'zod';
import { Refusal } from './refusal';

const MAX_REPORTED_FIELDS = 50;

/** Returns the clean value, or refuses with a message for each field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const english = schema.safeParse(value, issuesIn('en'));
  if (english.success) return english.data;

  const korean = schema.safeParse(value, issuesIn('ko')).error?.issues;
  const fields = english.error.issues
    .slice(0, MAX_REPORTED_FIELDS)
    .map(
      ({ path, message }, index) =>
        [path.join('.'), { en: message, ko: korean?.[index]?.message ?? message }] as const,
    );
  throw new Refusal(errors.invalid, { fields: Object.fromEntries(fields.reverse()) });
}
