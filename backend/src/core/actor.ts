import type { Language } from '@pabal/contract/core/language';
import type { Role } from '@pabal/contract/core/roles';
import type { Context } from './context';

/** The one member that a request acts as, read afresh for each request. */
export interface Actor {
  signInId: string;
  userId: string;
  memberId: string;
  role: Role;
  name: string;
  email: string;
  language: Language;
  /** Null for someone who acts without a company. */
  orgId: string | null;
  orgName: string | null;
  timeZone: string;
  /** The member's department and every department above it. */
  deptIds: string[];
  /** True for admins and for members marked as document handlers. */
  handlesDocuments: boolean;
}

export interface Staff extends Actor {
  orgId: string;
  orgName: string;
}

export interface Credentials {
  signInId: string;
  memberId: string;
}

/** Finds nobody once the sign-in has ended or the member has been removed. */
export type FindActor = (ctx: Context, credentials: Credentials) => Promise<Actor | undefined>;

export const isStaff = (actor: Actor): actor is Staff => actor.orgId !== null;

/** Lists the actions whose condition holds, for a response's `actions`. */
export const allowed = <Action extends string>(conditions: Record<Action, boolean>) =>
  (Object.keys(conditions) as Action[]).filter((action) => conditions[action]);
