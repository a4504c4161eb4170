import type { ResultOf } from '@pabal/contract/core/endpoint';
import type { LinkKind, linksApi, MailedLink } from '@pabal/contract/links';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { allMemberships, listMemberships } from '../orgs/profile';
import { localPartOf } from '../orgs/users';
import { mailCode } from './codes';
import { logInWithCode } from './login';
import type { Visitor } from './visitor';

/**
 * Tells to whom a link was mailed, by which organization, and which member has accepted it, if one has.
 * Refuses with 404 when there is no such link.
 */
export type FindLink = (
  ctx: Context,
  id: string,
) => Promise<{ email: string; orgName: string; memberId?: string | null }>;

declare module '../core/context' {
  interface Links {
    mailedLinks: Record<LinkKind, FindLink>;
  }
}

const findLink = (ctx: Context, { kind, id }: MailedLink) => ctx.links.mailedLinks[kind](ctx, id);

/** Enough for its owner to know it: at most two letters, and never more than half of the name. */
function mask(email: string) {
  const name = localPartOf(email);
  return `${name.slice(0, Math.min(2, Math.floor(name.length / 2)))}***${email.slice(name.length)}`;
}

export async function readLink(
  ctx: Context,
  actor: Actor | undefined,
  link: MailedLink,
): Promise<ResultOf<typeof linksApi.read>> {
  const { email, orgName, memberId } = await findLink(ctx, link);
  const envelope = { orgName, maskedEmail: mask(email) };
  if (actor?.email !== email)
    return { ...envelope, visitor: actor ? 'otherAddress' : 'signedOut', openAs: [] };

  const holder = memberId && (await allMemberships(ctx, actor)).find(({ id }) => id === memberId);
  const openAs = holder ? [holder] : (await listMemberships(ctx, actor)).items;
  return { ...envelope, visitor: 'addressee', openAs };
}

export const mailLinkCode = async (ctx: Context, visitor: Visitor, link: MailedLink) =>
  mailCode(ctx, visitor, await findLink(ctx, link));

export async function logInByLink(ctx: Context, visitor: Visitor, input: MailedLink & { code: string }) {
  const { email } = await findLink(ctx, input);
  return logInWithCode(ctx, visitor, { email, code: input.code });
}
