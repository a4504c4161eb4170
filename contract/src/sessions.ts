import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { id, nothing, requiredText, timestamp } from './core/fields';
import { roles } from './core/roles';
import { memberStatuses, orgKinds } from './people';

const org = z.object({
  id,
  name: z.string(),
  bizNumber: z.string(),
  kind: z.enum(orgKinds),
  code: z.string(),
  timeZone: z.string(),
  createdAt: timestamp,
});

export const member = z.object({
  id,
  orgId: id.nullable(),
  userId: id.nullable(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  loginId: z.string().nullable(),
  deptId: id.nullable(),
  role: z.enum(roles),
  status: z.enum(memberStatuses),
  /** Opens what other organizations send, as admins do. */
  handlesDocuments: z.boolean(),
});

const identity = z.object({ member, org: org.nullable() });
export type Identity = z.output<typeof identity>;

/** What every sign-in returns. With `useCookie` the refresh token travels as an HttpOnly cookie instead. */
export const session = identity.extend({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Session = z.output<typeof session>;

export const useCookie = z.boolean().default(false);
const refreshToken = requiredText(200).optional();

export const sessionsApi = {
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotates the refresh token and returns an access token for one of the user’s members',
    caller: 'anyone',
    input: z.object({ refreshToken, memberId: id.optional() }),
    output: session,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Ends the sign-in, with its access tokens, tickets and sockets',
    caller: 'anyone',
    input: z.object({ refreshToken }),
    output: nothing,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The member and organization that the token acts as',
    caller: 'member',
    input: nothing,
    output: identity,
    refreshOn: ['member.updated'],
  }),
};
