import { membershipErrors } from '@pabal/contract/communities/memberships';
import type { communitiesApi } from '@pabal/contract/communities';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { linkPath } from '@pabal/contract/links';
import { requireOrgWithCode } from '../contacts/org-codes';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { queueMails } from '../core/mail/queue';
import { rateLimit } from '../core/rate-limit';
import { publish } from '../core/realtime/publish';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { notify } from '../notifications/notify';
import { languagesOf } from '../orgs/people';
import { inviteesOf } from './audience';
import { requireCommunity } from './policy';
import { memberships } from './tables';

const invitationsPerDay = rateLimit({ name: 'community-invitations', points: 1000, seconds: 24 * 60 * 60 });

async function tellInvitees(
  ctx: Context,
  actor: Staff,
  name: string,
  invitation: typeof memberships.$inferSelect,
) {
  const { id, communityId, email } = invitation;
  const invitees = await inviteesOf(ctx, invitation);
  const to = invitees.map((invitee) => invitee.id);
  const link = `/communities/accept/${id}`;
  const text = {
    en: `${actor.orgName} invites you to the community “${name}”`,
    ko: `${actor.orgName}에서 ‘${name}’ 커뮤니티에 초대했습니다`,
  };
  await notify(ctx, { to, kind: 'community', text, subjectId: id, link });
  await publish(ctx, { event: 'community.updated', id: communityId, to: [...to, actor.orgId] });

  const addresses = email ? [email] : invitees.map((invitee) => invitee.email);
  const languageOf = await languagesOf(ctx, addresses, actor.language);
  const letter = {
    subject: text,
    paragraphs: [
      {
        en: 'Members share a board, ask consultants for advice, and send each other messages and task orders.',
        ko: '가입하면 게시판과 전문가 자문을 이용하고, 회원끼리 쪽지와 업무지시를 주고받을 수 있습니다.',
      },
    ],
    action: {
      label: { en: 'See the invitation', ko: '초대 확인' },
      url: ctx.publicUrl + (email ? linkPath('community', id) : link),
    },
  };
  await queueMails(
    ctx,
    addresses.map((address) => ({ ...letter, to: address, language: languageOf(address) })),
  );
}

/** Returns the id of the new membership, which waits to be accepted. */
export function inviteToCommunity(
  ctx: Context,
  actor: Staff,
  { id, orgCode, email }: ParsedInputOf<typeof communitiesApi.invite>,
) {
  return transaction(ctx, async (ctx) => {
    const community = await requireCommunity(ctx, actor, id);
    refuseUnless(community.hostOrgId === actor.orgId);
    await invitationsPerDay.spend(ctx, actor.orgId);

    const orgId = orgCode ? (await requireOrgWithCode(ctx, orgCode)).id : null;
    const [invitation] = await ctx.db
      .insert(memberships)
      .values({ communityId: id, orgId, email, state: 'invited', createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!invitation) throw fieldRefusal(email ? 'email' : 'orgCode', membershipErrors.alreadyInvited);

    await tellInvitees(ctx, actor, community.name, invitation);
    return invitation.id;
  });
}
