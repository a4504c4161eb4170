import { bytes, mayCall, type Endpoint } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { Request } from 'express';
import type { Credentials, FindActor } from '../actor';
import type { Context } from '../context';
import { refuseUnless } from '../refusal';
import { sha256 } from '../tokens';

export const ACCESS = 'access';
const ACCESS_SECONDS = 15 * 60;
const TICKET_SECONDS = 5 * 60;

const ticketFor = (url: string) => `ticket:${sha256(url)}`;

export const issueAccessToken = (ctx: Context, { signInId, memberId }: Credentials) =>
  ctx.tokens.sign(ACCESS, { signInId, memberId }, ACCESS_SECONDS);

/** A ticket stands in for the bearer token on exactly one URL, version included. */
export async function addTicket(ctx: Context, { signInId, memberId }: Credentials, url: string) {
  const ticket = await ctx.tokens.sign(ticketFor(url), { signInId, memberId }, TICKET_SECONDS);
  return `${url}${url.includes('?') ? '&' : '?'}ticket=${ticket}`;
}

function readCredentials(ctx: Context, target: Endpoint, req: Request) {
  const bearer = req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (bearer) return ctx.tokens.verify<Credentials>(ACCESS, bearer);

  const [, url, ticket] = /^(.*)[?&]ticket=([\w.-]+)$/.exec(req.url) ?? [];
  return target.output === bytes && url && ticket
    ? ctx.tokens.verify<Credentials>(ticketFor(url), ticket)
    : undefined;
}

export async function authenticate(ctx: Context, findActor: FindActor, target: Endpoint, req: Request) {
  if (target.caller === 'anyone' && !req.headers.authorization) return undefined;

  const credentials = await readCredentials(ctx, target, req);
  const actor = credentials && (await findActor(ctx, credentials));
  refuseUnless(actor, errors.signedOut);
  refuseUnless(mayCall(actor.role, target.caller));
  return actor;
}
