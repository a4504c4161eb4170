import type { SocketEvent } from '@pabal/contract/core/events';
import type { ActivityAction, ActivityDetail } from '@pabal/contract/drive/activity';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared, transaction } from '../core/db/database';
import { publishing } from '../core/realtime/publish';
import { departments, members } from '../orgs/tables';
import { localPartOf } from '../orgs/users';
import { lockKey } from './locks';
import { shareState } from './policy';
import { activity, grants, reads, roots, shares } from './tables';

const SAME_ATTEMPT_MS = 10 * 60 * 1000;

export interface Entry {
  action: ActivityAction;
  /** The share of the partner who acted, or whom it is about. */
  shareId?: string | null;
  fileId?: string;
  fileName?: string;
  version?: number | null;
  detail?: ActivityDetail;
}

/** Whoever came in by a code is named after their address, and `sales` could be any of five bidders. */
export const nameForHost = ({ name, orgName, email }: Pick<Actor, 'name' | 'orgName' | 'email'>) =>
  !orgName && name === localPartOf(email) ? email : name;

export const aboutItem = ({ id, name }: { id: string; name: string }) => ({ fileId: id, fileName: name });

export const aboutShare = (
  share: { id: string; partnerEmail: string },
  action: ActivityAction,
  detail?: ActivityDetail,
): Entry => ({ action, shareId: share.id, detail: { partner: share.partnerEmail, ...detail } });

/** On `roots`: those whom `hostedBy` admits, found without going through the whole staff. */
const hostIds = sql`(case when ${roots.companyWide} then array[${roots.orgId}] else array(
  select ${roots.ownerId}
  union all select ${members.id} from ${members}
    where ${members.orgId} = ${roots.orgId} and ${members.role} = 'admin'
  union all select unnest(case when ${grants.memberId} is not null then array[${grants.memberId}] else array(
      select ${members.id} from ${departments} join ${members} on ${members.deptId} = ${departments.id}
      where ${departments.orgId} = ${roots.orgId} and ${grants.deptId} = any(${departments.lineage})) end)
    from ${grants} where ${grants.rootId} = ${roots.id}) end)`;

const append = prepared((db) => {
  const given = sql.placeholder;
  const logged = db.$with('logged', {}).as(sql`
    insert into ${activity} (
      root_id, actor_id, actor_name, actor_org_name, at, action, share_id, file_id, file_name, version, detail)
    select ${given('rootId')}, ${given('memberId')}, ${given('name')}, ${given('orgName')}, ${given('now')},
      action, "shareId", "fileId", "fileName", version, coalesce(detail, '{}')
    from json_to_recordset(${given('entries')})
      as entry(action share_action, "shareId" uuid, "fileId" uuid, "fileName" text, version int, detail jsonb)
    returning *`);
  const noted = db.$with('noted', {}).as(sql`
    insert into ${reads} (file_id, action, share_id, version, at)
    select file_id, action, share_id, version, at from logged
    where action in ('download', 'preview') and share_id is not null
    on conflict do nothing`);
  const partners = db.$with('partners', {}).as(sql`
    select ${shares.partnerMemberId} from ${shares}
    where ${given('tellsPartners')} and ${shares.folderId} = ${given('rootId')}
      and coalesce(${shares.id} = ${given('audience')}, true) and ${shareState(given('now'))} = 'active'`);
  const to = sql`${hostIds} || array(table partners) || ${given('alsoTo')}::uuid[]`;

  return db
    .with(logged, noted, partners)
    .select({
      partnerIds: sql<string[]>`array(table partners)`,
      published: publishing({ event: given('event'), id: given('rootId'), to }),
    })
    .from(roots)
    .where(eq(roots.id, given('rootId')))
    .prepare('drive_log');
});

/**
 * Appends to a root's log, and tells its hosts' screens. When an item `changed`, it also tells the partners who
 * can see it, and returns them.
 */
export async function record(
  ctx: Context,
  actor: Actor,
  rootId: string,
  entries: Entry[],
  changed?: { shareId: string | null },
) {
  const { memberId, orgName } = actor;
  const isRefused = entries.some(({ action }) => action === 'refused');
  const changesNothing = entries.some(({ action }) => ['download', 'preview', 'refused'].includes(action));
  const rows = await append(ctx.db).execute({
    memberId,
    name: nameForHost(actor),
    orgName,
    rootId,
    entries: JSON.stringify(entries),
    event: (changesNothing ? 'activity.logged' : 'folder.updated') satisfies SocketEvent['event'],
    alsoTo: isRefused ? [] : [memberId],
    tellsPartners: changed !== undefined,
    audience: changed?.shareId ?? null,
    now: ctx.clock.now(),
  });
  return one(rows).partnerIds;
}

/** Tells every screen that shows a root of a change that has no row in the log. */
export const announce = (ctx: Context, actor: Actor, rootId: string) =>
  record(ctx, actor, rootId, [], { shareId: null });

/** For the ranges of one download and the requests of one refused visit: a repeat soon after adds no row. */
export function recordOnce(ctx: Context, actor: Actor, rootId: string, entry: Entry) {
  return transaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(${lockKey(`log ${rootId} ${actor.memberId}`)})`);
    const [earlier] = await ctx.db
      .select({ seq: activity.seq })
      .from(activity)
      .where(
        and(
          eq(activity.rootId, rootId),
          eq(activity.actorId, actor.memberId),
          gt(activity.at, new Date(ctx.clock.now().getTime() - SAME_ATTEMPT_MS)),
          eq(activity.action, entry.action),
          entry.fileId ? eq(activity.fileId, entry.fileId) : isNull(activity.fileId),
          entry.version ? eq(activity.version, entry.version) : undefined,
          eq(activity.detail, entry.detail ?? {}),
        ),
      )
      .limit(1);
    if (!earlier) await record(ctx, actor, rootId, [entry]);
  });
}
