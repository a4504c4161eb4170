import { createCommunity, listCommunities } from '@pabal/backend/communities/communities';
import { inviteToCommunity } from '@pabal/backend/communities/invite';
import { listPosts } from '@pabal/backend/communities/posts';

export async function screens({ pabal, demo: { trader, association, outsider } }) {
  const { ctx } = pabal;
  const [{ id }] = (await listCommunities(ctx, trader.admin, { limit: 1 })).items;
  const threads = await listPosts(ctx, trader.admin, { communityId: id, kind: 'advice', limit: 1 });

  const [host, guest] = [
    await pabal.company({ name: '경기수출기업조합' }),
    await pabal.company({ name: '다온산업' }),
  ];
  const invitationId = await inviteToCommunity(ctx, host.admin.actor, {
    id: await createCommunity(ctx, host.admin.actor, { name: '수출 실무자 모임' }),
    orgCode: guest.code,
  });

  return [
    { name: 'list', as: trader.admin, path: '/communities' },
    { name: 'invited', as: guest.admin.actor, path: '/communities' },
    { name: 'invitation', as: guest.admin.actor, path: `/communities/accept/${invitationId}` },
    { name: 'board', as: trader.employee, path: `/communities/${id}` },
    { name: 'advice', as: trader.admin, path: `/communities/${id}?tab=advice` },
    { name: 'advice-outsider', as: outsider, path: `/communities/${id}?tab=advice` },
    { name: 'members', as: association.admin, path: `/communities/${id}?tab=members` },
    { name: 'thread', as: trader.admin, path: `/communities/posts/${threads.items[0].id}` },
    { name: 'ask', as: trader.employee, path: `/communities/posts/new?communityId=${id}&kind=advice` },
  ];
}
