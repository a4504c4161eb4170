import { createHash } from 'node:crypto';
import type { Context } from '@pabal/backend/core/context';
import { members } from '@pabal/backend/orgs/tables';
import { eq } from 'drizzle-orm';
import { signInAs } from '../people';

/** Each list, and what to read of each of its items. */
const lists: Record<string, string[]> = {
  '/documents?': ['/documents/:id', '/documents/:id/versions'],
  '/transfers?box=outbox': ['/transfers/:id'],
  '/transfers?box=inbox': ['/transfers/:id'],
  '/folders?': ['/files?folderId=:id', '/folders/:id/activity'],
  '/shares?': [],
  '/contacts?': [],
  '/notices?': ['/notices/:id'],
  '/messages?box=inbox': ['/messages/:id'],
  '/approvals?box=mine': ['/approvals/:id'],
  '/work-logs?': ['/work-logs/:id'],
  '/tasks?': ['/tasks/:id', '/tasks/:id/comments'],
  '/communities?': ['/communities/:id'],
  '/sendjobs?': ['/sendjobs/:id'],
  '/inbound-faxes?': ['/inbound-faxes/:id'],
  '/notifications?': [],
};

/** Reads everything through the API as every member. Tells for each list how many records it held, and which. */
export async function readBack(ctx: Context, origin: string) {
  const seen = Object.fromEntries(Object.keys(lists).map((list) => [list, [] as string[]]));

  for (const { id: memberId, userId } of await ctx.db
    .select()
    .from(members)
    .where(eq(members.status, 'active'))) {
    const headers = {
      Authorization: `Bearer ${(await signInAs(ctx, String(userId), memberId)).session.accessToken}`,
    };
    for (const [list, details] of Object.entries(lists)) {
      const page = await fetch(`${origin}/api${list}&limit=200`, { headers });
      for (const { id } of ((await page.json()) as { items?: { id: string }[] }).items ?? []) {
        seen[list]?.push(`${memberId} ${id}`);
        for (const detail of details) {
          const response = await fetch(`${origin}/api${detail.replace(':id', id)}`, { headers });
          const answer = await response.text();
          if (!response.ok) throw new Error(`${detail}: ${answer}`);
        }
      }
    }
  }

  const fingerprint = (ids: string[]) =>
    createHash('sha256').update(ids.sort().join()).digest('hex').slice(0, 12);
  return Object.fromEntries(
    Object.entries(seen).map(([list, ids]) => [list, `${ids.length} records, ${fingerprint(ids)}`]),
  );
}
