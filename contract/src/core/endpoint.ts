import * as z from 'zod';
import type { EventName } from './events';
import { isManager, type Role } from './roles';

/**
 * Who may call, each a subset of the one before: `member` is anyone signed in, `staff` belongs to an
 * organization, and `manager` includes admins.
 */
export type Caller = 'anyone' | 'member' | 'staff' | 'manager' | 'admin';

export const mayCall = (role: Role, caller: Caller) =>
  ({
    anyone: true,
    member: true,
    staff: role !== 'external',
    manager: isManager(role),
    admin: role === 'admin',
  })[caller];

export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  Who extends Caller = Caller,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  caller: Who;
  /** Path parameters together with the query string or the JSON body. */
  input: Input;
  output: Output;
  /** The body is a multipart upload, so the input travels in the query string. */
  multipart?: true;
  /** Socket events after which the app reads this endpoint again. */
  refreshOn?: EventName[];
}

export const endpoint = <Input extends z.ZodType, Output extends z.ZodType, Who extends Caller>(
  definition: Endpoint<Input, Output, Who>,
) => definition;

/** The output of an endpoint that answers with a file. A browser may open these with a ticket. */
export const bytes = z.never();

export const hasJsonBody = ({ method, multipart }: Endpoint) =>
  method !== 'GET' && method !== 'DELETE' && !multipart;

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
/** What a handler returns. Fields that the output does not declare are dropped. */
export type ResultOf<E extends Endpoint> = z.input<E['output']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

/** Spreads an input over the path, the query string and the body. The URL is relative to `/api`. */
export function toRequest<E extends Endpoint>(target: E, input: InputOf<E>) {
  const rest = { ...(input as Record<string, unknown>) };
  const path = target.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  if (hasJsonBody(target)) return { method: target.method, url: path, body: rest };

  const given = Object.entries(rest).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  const query = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return { method: target.method, url: query ? `${path}?${query}` : path, body: undefined };
}
