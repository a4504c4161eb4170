import { errors, type ErrorSpec } from '@pabal/contract/core/errors';
import type { Localized } from '@pabal/contract/core/language';
import type { Context } from './context';

interface RefusalDetails {
  /** Messages to show beside form fields, by field name. */
  fields?: Record<string, Localized>;
  /** Work that must outlive the rollback, such as logging a refused attempt. It runs before the answer. */
  record?: (ctx: Context) => Promise<unknown>;
}

/** An expected "no". Any other error is a fault and is answered with 5xx. */
export class Refusal extends Error {
  constructor(
    readonly spec: ErrorSpec,
    readonly details: RefusalDetails = {},
  ) {
    super(spec.en);
  }
}

/** Refuses because of one field, so that the form shows the message beside it. */
export const fieldRefusal = (field: string, spec: ErrorSpec) =>
  new Refusal(spec, { fields: { [field]: spec } });

/** The first row, or 404: what a caller may not see does not exist for them. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal(errors.notFound);
  return row;
}

export function refuseUnless(condition: unknown, spec: ErrorSpec = errors.forbidden): asserts condition {
  if (!condition) throw new Refusal(spec);
}
