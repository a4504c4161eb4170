import { endOfDay, startOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { driveApi } from '@pabal/contract/drive';
import { activityLabels, describeDetail } from '@pabal/contract/drive/activity';
import type { Person } from '@pabal/contract/people';
import { and, desc, eq, gte, ilike, lte, sql, type SQL } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import type { Actor, Staff } from '../core/actor';
import type { Context, Db } from '../core/context';
import { containing } from '../core/db/columns';
import { prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { sendCsv } from '../core/http/attachment';
import type { Http } from '../core/http/route';
import { openAsHost, openItem, type Access } from './access';
import { anyId, isUsualPage, USUAL_LIMIT, withLimit } from './first-page';
import { activity } from './tables';

type PageRequest = ParsedInputOf<typeof driveApi.activity>;

const EXPORT_PAGE = 2000;
const exportHead = {
  en: ['Time', 'Person', 'Company', 'Action', 'File', 'Version', 'Details'],
  ko: ['일시', '이름', '회사', '작업', '파일', '버전', '내용'],
};
const exportName = { en: 'activity', ko: '활동 기록' };

const selectRows = (db: Db, rootId: string | SQL, limit: number, where?: SQL) =>
  db
    .select()
    .from(activity)
    .where(and(eq(activity.rootId, rootId), where))
    .orderBy(withLimit([desc(activity.at), desc(activity.seq)], limit));

const usualFirstPage = prepared((db) =>
  selectRows(db, anyId('rootId'), USUAL_LIMIT + 1).prepare('drive_activity'),
);

async function readPage(ctx: Context, actor: Actor, { root, share }: Access, input: PageRequest) {
  const { actorId, action, fileId, q, from, to } = input;
  const page = keyset(input, 'desc', [activity.at, activity.seq]);
  const where = and(
    share ? and(eq(activity.actorId, actor.memberId), eq(activity.shareId, share.id)) : undefined,
    actorId ? eq(activity.actorId, actorId) : undefined,
    action && eq(activity.action, action),
    fileId ? eq(activity.fileId, fileId) : undefined,
    q ? ilike(activity.fileName, containing(q)) : undefined,
    from ? gte(activity.at, startOfDay(from, root.timeZone)) : undefined,
    to ? lte(activity.at, endOfDay(to, root.timeZone)) : undefined,
    page.where,
  );
  const isUsual = !where && isUsualPage(input);
  const query = isUsual ? usualFirstPage(ctx.db) : selectRows(ctx.db, root.id, page.limit, where);
  return page.toPage(await query.execute({ rootId: root.id }), (row) => [row.at, row.seq]);
}

export const listActivity = async (ctx: Context, actor: Actor, input: PageRequest) =>
  readPage(ctx, actor, await openItem(ctx, actor, input.id, 'folder'), input);

/** Each is named as in their latest row. */
export async function listActivityPeople(ctx: Context, actor: Staff, { id }: { id: string }) {
  const { root } = await openAsHost(ctx, actor, id, 'folder');
  const firstActor = (where: SQL) =>
    sql`(select actor_id from ${activity} where root_id = ${root.id} and ${where} order by actor_id limit 1)`;
  // Hops through the index from one person to the next, where `distinct` would read every row.
  const { rows } = await ctx.db.execute<Person>(sql`
    with recursive seen(id) as (
      select ${firstActor(sql`true`)}
      union all select ${firstActor(sql`actor_id > seen.id`)} from seen where seen.id is not null)
    select seen.id, latest.* from seen, lateral (
      select actor_name as name, actor_org_name as "orgName" from ${activity}
      where root_id = ${root.id} and actor_id = seen.id order by at desc, seq desc limit 1) latest`);
  return { people: sortBy(rows, 'name') };
}

export async function exportActivity(
  ctx: Context,
  actor: Actor,
  filters: ParsedInputOf<typeof driveApi.exportActivity>,
  { req, res }: Http,
) {
  const access = await openItem(ctx, actor, filters.id, 'folder');
  const { name, timeZone } = access.root;
  const { language } = actor;
  // Swedish writes `2027-01-11 08:30:00`, which Excel reads as a time in any locale.
  const times = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });

  async function* lines() {
    yield exportHead[language].map((label, column) => (column === 0 ? `${label} (${timeZone})` : label));
    let cursor: string | undefined;
    do {
      const page = await readPage(ctx, actor, access, { ...filters, cursor, limit: EXPORT_PAGE });
      yield* page.items.map((row) => [
        times.format(row.at),
        row.actorName,
        row.actorOrgName,
        activityLabels[row.action][language],
        row.fileName,
        row.version,
        describeDetail(row.detail, language),
      ]);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  await sendCsv(res, `${name} ${exportName[language]}.csv`, req.method === 'HEAD' ? [] : lines());
}
