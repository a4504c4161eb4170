import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { workLogErrors, type workLogsApi } from '@pabal/contract/work-logs';
import { and, eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { refuseUnless } from '../core/refusal';
import { submitLog } from './approval';
import { clientKeyOf } from './client-key';
import { isEditable } from './policy';
import { requireProjects } from './projects';
import { workLogEntries, workLogs } from './tables';

type SaveInput = ParsedInputOf<typeof workLogsApi.save>;

/** Makes the day's log or, unless it has changed since `baseVersion`, empties it as a new draft. */
async function beginDraft(ctx: Context, { orgId, memberId }: Staff, { date, baseVersion }: SaveInput) {
  const [made] = await ctx.db
    .insert(workLogs)
    .values({ orgId, memberId, date })
    .onConflictDoNothing()
    .returning();
  if (made) return made;

  const isTheDay = and(eq(workLogs.memberId, memberId), eq(workLogs.date, date));
  const log = one(await ctx.db.select().from(workLogs).where(isTheDay).for('update'));
  refuseUnless(isEditable(log), workLogErrors.readOnly);
  refuseUnless(log.version === baseVersion, workLogErrors.changedElsewhere);

  await ctx.db.delete(workLogEntries).where(eq(workLogEntries.logId, log.id));
  return one(
    await ctx.db
      .update(workLogs)
      .set({ state: 'draft', version: log.version + 1 })
      .where(isTheDay)
      .returning(),
  );
}

export function saveLog(ctx: Context, actor: Staff, input: SaveInput) {
  return transaction(ctx, async (ctx) => {
    const projectIds = input.entries.flatMap((entry) => entry.projectId ?? []);
    await requireProjects(ctx, actor, projectIds);

    const { id, orgId, date, state, approverId } = await beginDraft(ctx, actor, input);
    const ofLog = { logId: id, orgId, date, state };
    const entries = input.entries.map((entry, position) => ({
      ...entry,
      ...ofLog,
      position,
      clientKey: clientKeyOf(entry.client),
      note: entry.note || null,
    }));
    if (entries.length > 0) await ctx.db.insert(workLogEntries).values(entries);

    await publish(ctx, { event: 'worklog.updated', id, to: [actor.memberId, approverId ?? []].flat() });
    if (input.submitTo) await submitLog(ctx, actor, { id, approverId: input.submitTo });
    return id;
  });
}
