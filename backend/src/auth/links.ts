import type { LinkKind } from '@pabal/contract/links';
import type { Context } from '../core/context';

/** Tells to whom a link was mailed, and by which organization. Refuses with 404 when there is no such link. */
export type FindLink = (ctx: Context, id: string) => Promise<{ email: string; orgName: string }>;

declare module '../core/context' {
  interface Links {
    mailedLinks: Record<LinkKind, FindLink>;
  }
}
