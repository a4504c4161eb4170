import {
  bytes,
  hasJsonBody,
  type Endpoint,
  type ParsedInputOf,
  type ResultOf,
} from '@pabal/contract/core/endpoint';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import once from 'lodash/once.js';
import * as z from 'zod';
import type { Actor, FindActor, Staff } from '../actor';
import type { Context } from '../context';
import type { Job } from '../jobs';
import { parseInput } from '../parse-input';
import { authenticate } from './authenticate';

export interface Http {
  req: Request;
  res: Response;
}

export type ActorOf<E extends Endpoint> = E['caller'] extends 'anyone'
  ? Actor | undefined
  : E['caller'] extends 'member'
    ? Actor
    : Staff;

export type Handler<E extends Endpoint, Result> = (
  ctx: Context,
  actor: ActorOf<E>,
  input: ParsedInputOf<E>,
  http: Http,
) => Promise<Result>;

// A handler returns nothing when it writes bytes itself, or when the answer is `{}`.
type Answer<Result> = [Result] extends [Record<string, never>] ? void : Result;

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Context, actor: unknown, input: unknown, http: Http): Promise<unknown>;
}

/** What a feature gives `app.ts`. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
}

export const route = <E extends Endpoint>(endpoint: E, handle: Handler<E, Answer<ResultOf<E>>>): Route => ({
  endpoint,
  handle,
});

const parameterCount = ({ endpoint }: Route) => endpoint.path.split(':').length;

function handlerOf(ctx: Context, findActor: FindActor, bound: Route): RequestHandler {
  const { endpoint } = bound;
  const output = once(() => z.compile(endpoint.output));
  return async (req, res) => {
    const actor = await authenticate(ctx, findActor, endpoint, req);
    const given = hasJsonBody(endpoint) ? (req.body as object) : req.query;
    const input = parseInput(endpoint.input, { ...given, ...req.params });
    const result = await bound.handle(ctx, actor, input, { req, res });
    if (endpoint.output !== bytes) res.json(output().parse(result ?? {}));
  };
}

export function bindRoutes(ctx: Context, findActor: FindActor, routes: Route[]) {
  const router = Router();
  // Fixed paths come first, so that `/documents/:id` never swallows `/documents/tags`.
  for (const bound of routes.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { method, path } = bound.endpoint;
    router[method.toLowerCase() as Lowercase<typeof method>](path, handlerOf(ctx, findActor, bound));
  }
  return router;
}
