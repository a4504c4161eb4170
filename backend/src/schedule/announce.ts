import type { Localized } from '@pabal/contract/core/language';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import { communityAudience } from '../communities/audience';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import { withDays } from './recurrence';
import type { events } from './tables';

type Event = typeof events.$inferSelect & { attendeeIds: string[] };

const news = {
  invited: { en: 'added you to an event', ko: '일정에 초대했습니다' },
  moved: { en: 'changed the time or place of an event', ko: '일정의 시간이나 장소를 변경했습니다' },
  dropped: { en: 'took you off an event', ko: '일정 참석자에서 제외했습니다' },
  cancelled: { en: 'cancelled an event', ko: '일정을 취소했습니다' },
};

const whenAndWhere = ['start', 'end', 'location', 'recurrence', 'repeatUntil'] as const;

/** Notifies the attendees whom a change concerns, and refreshes the screens of all who saw or now see the event. */
export async function announceChange(
  ctx: Context,
  actor: Staff,
  { before, after }: { before?: Event; after?: Event },
) {
  const tell = (to: string[], deed: Localized, { id, title }: Event, link = `/schedule/${id}`) =>
    notify(ctx, {
      to: to.filter((memberId) => memberId !== actor.memberId),
      kind: 'schedule',
      text: { en: `${actor.name} ${deed.en}: ${title}`, ko: `${actor.name} 님이 ${deed.ko}: ${title}` },
      subjectId: id,
      link,
    });
  const earlier = before?.attendeeIds ?? [];
  const current = after?.attendeeIds ?? [];

  if (after) await tell(difference(current, earlier), news.invited, after);
  if (after && whenAndWhere.some((field) => !isEqual(before?.[field], after[field])))
    await tell(intersection(current, earlier), news.moved, after);
  if (before) {
    const itsDay = `/schedule?day=${withDays(before).firstDay}`;
    await tell(difference(earlier, current), after ? news.dropped : news.cancelled, before, itsDay);
  }

  for (const event of [before, after]) if (event) await refreshViewers(ctx, event);
}

async function refreshViewers(ctx: Context, { id, shared, orgId, ownerId, attendeeIds, communityId }: Event) {
  const inCompany = shared ? [orgId] : [ownerId, ...attendeeIds];
  const inCommunity = communityId ? await communityAudience(ctx, communityId) : [];
  await publish(ctx, { event: 'event.updated', id, to: [...inCompany, ...inCommunity] });
}
