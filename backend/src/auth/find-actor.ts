import { DEFAULT_TIME_ZONE } from '@pabal/contract/core/days';
import { and, eq, sql } from 'drizzle-orm';
import type { FindActor } from '../core/actor';
import { prepared } from '../core/db/database';
import { departments, members, orgs, users } from '../orgs/tables';
import { signIns } from './tables';

const actorQuery = prepared((db) =>
  db
    .select({
      signInId: signIns.id,
      userId: users.id,
      memberId: members.id,
      role: members.role,
      name: members.name,
      email: users.email,
      language: users.language,
      orgId: orgs.id,
      orgName: orgs.name,
      timeZone: sql<string>`coalesce(${orgs.timeZone}, ${DEFAULT_TIME_ZONE})`,
      deptIds: sql<string[]>`coalesce(${departments.lineage}, '{}')`,
      handlesDocuments: sql<boolean>`${members.handlesDocuments} or ${members.role} = 'admin'`,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .innerJoin(members, eq(members.userId, users.id))
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .leftJoin(departments, eq(departments.id, members.deptId))
    .where(
      and(
        eq(signIns.id, sql.placeholder('signInId')),
        eq(members.id, sql.placeholder('memberId')),
        eq(members.status, 'active'),
      ),
    )
    .prepare('find_actor'),
);

export const findActor: FindActor = async (ctx, { signInId, memberId }) =>
  (await actorQuery(ctx.db).execute({ signInId, memberId }))[0];
