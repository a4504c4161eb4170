import { listOccurrences } from '@pabal/backend/schedule/reading';

export async function screens({ pabal, demo }) {
  const as = demo.trader.manager;
  const { items } = await listOccurrences(pabal.ctx, as, { limit: 50 });
  const own = items.find((event) => event.ownerId === as.memberId && !event.shared);
  const { communityId, firstDay } = items.find((event) => event.communityId);
  return [
    { name: 'month', as, path: '/schedule' },
    { name: 'event', as, path: `/schedule/${own.id}` },
    { name: 'edit', as, path: `/schedule/${own.id}/edit` },
    { name: 'new-meeting', as, path: `/schedule/new?communityId=${communityId}` },
    { name: 'community', as: demo.outsider, path: `/schedule?communityId=${communityId}&day=${firstDay}` },
  ];
}
