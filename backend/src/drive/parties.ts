import type { Language } from '@pabal/contract/core/language';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, Db } from '../core/context';
import { prepared } from '../core/db/database';
import { found } from '../core/refusal';
import { departments, members, orgs, users } from '../orgs/tables';
import { topFolder } from './access';
import { addressedTo, isActiveHost } from './policy';
import { termsAt } from './share-views';
import { roots, shares } from './tables';

/** Shares with the people to tell about them, on both sides. It checks no access. */
const selectParties = (db: Db, now: Date | SQLWrapper) =>
  db
    .select({
      ...termsAt(now),
      partnerIds: sql<string[]>`array(
        select ${members.id} from ${users} join ${members} on ${members.userId} = ${users.id}
        where ${addressedTo({ email: users.email, memberId: members.id })} and ${members.status} = 'active')`,
      /** The folder's owner, and whoever sent the invite if the folder is still open to them. */
      hostIds: sql<string[]>`array(
        select ${members.id} from ${members} left join ${departments} on ${departments.id} = ${members.deptId}
        where ${members.id} in (${roots.ownerId}, ${shares.invitedBy}) and ${isActiveHost})`,
      /** Whoever sent the invite, while they are still with the company. */
      replyTo: sql<string | null>`(
        select ${members.email} from ${members}
        where ${members.id} = ${shares.invitedBy} and ${members.status} = 'active')`,
      /** Someone with no account yet reads the language of whoever invited them. */
      language: sql<Language>`coalesce(
        (select ${users.language} from ${users} where ${users.email} = ${shares.partnerEmail}),
        (select ${users.language} from ${members} join ${users} on ${users.id} = ${members.userId}
         where ${members.id} = ${shares.invitedBy}))`,
    })
    .from(shares)
    .innerJoin(roots, eq(roots.id, shares.folderId))
    .innerJoin(topFolder, eq(topFolder.id, roots.id))
    .innerJoin(orgs, eq(orgs.id, roots.orgId));

export type Parties = Awaited<ReturnType<typeof selectParties>>[number];

export const findParties = (ctx: Context, where: SQL | undefined) =>
  selectParties(ctx.db, ctx.clock.now()).where(where);

const partiesQuery = prepared((db) =>
  selectParties(db, sql.placeholder('now'))
    .where(eq(shares.id, sql.placeholder('id')))
    .prepare('drive_parties'),
);

export const partiesTo = async (ctx: Context, id: string) =>
  found(await partiesQuery(ctx.db).execute({ id, now: ctx.clock.now() }));
