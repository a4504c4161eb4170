import { errors, type ErrorBody, type ErrorSpec } from '@pabal/contract/core/errors';
import type { ErrorRequestHandler } from 'express';
import mapValues from 'lodash/mapValues.js';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { languageOf } from './language';

// Express and its body parser mark the caller's own mistakes with a 4xx status.
function asRefusal(error: unknown) {
  if (error instanceof Refusal) return error;
  const { status = 500 } = error as { status?: number };
  return status < 500 ? new Refusal(status === 413 ? errors.tooLarge : errors.malformed) : undefined;
}

// PostgreSQL's classes for a lost connection, lack of resources, and shutdown or time-out.
const OUTAGE_CODE = /^(08|53|57|ECONN)/;
const OUTAGE_MESSAGE = /^Connection terminated|not queryable|^timeout exceeded/;

/** Tells an outage of the database or the storage, which passes, from a bug. */
function faultOf({ code = '', syscall, message, cause }: NodeJS.ErrnoException): ErrorSpec {
  if (code === 'ENOSPC' || code === 'EDQUOT') return errors.diskFull;
  if (syscall || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)) return errors.unavailable;
  return cause instanceof Error ? faultOf(cause) : errors.internal;
}

export const answerError =
  (ctx: Context): ErrorRequestHandler =>
  async (error: unknown, req, res, _next) => {
    const refusal = asRefusal(error);
    const callerLeft = (error as { code?: string }).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!refusal && !callerLeft)
      ctx.log.error({ err: error, method: req.method, path: req.path }, 'request failed');
    if (res.headersSent) return void res.destroy();

    const { spec, details } = refusal ?? new Refusal(faultOf(error as Error));
    const record = req.method === 'HEAD' ? undefined : details.record;
    await record?.(ctx).catch((err: unknown) => ctx.log.error({ err }, 'a refusal went unrecorded'));

    const language = languageOf(req);
    const fields = details.fields && mapValues(details.fields, language);
    res.removeHeader('Content-Disposition');
    res
      .status(spec.status)
      .type('json')
      .json({ error: { code: spec.code, message: spec[language], fields } } satisfies ErrorBody);
  };
