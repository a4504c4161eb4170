import { common } from '@/src/i18n/common';

export class ApiError extends Error {
  constructor(
    /** Zero when the server could not be reached. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && statuses.includes(error.status);

export const hasCode = (error: unknown, { code }: { code: string }): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** Whether the same request might succeed later. */
export const isTransient = (error: unknown) =>
  !(error instanceof ApiError) || error.status >= 500 || hasStatus(error, 0, 401, 429);

/** Words for a person. Only the server's own messages are fit to show. */
export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : common('unexpected');
