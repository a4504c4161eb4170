import { addDays, dayOf } from '@pabal/contract/core/days';
import { REMINDER_DAYS } from '@pabal/contract/drive/limits';
import type { ShareState } from '@pabal/contract/drive/shares';
import { and, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import { idArray } from '../core/db/columns';
import { departments, members, orgs } from '../orgs/tables';
import { grants, items, roots, shares, visits } from './tables';

/** An actor, or the columns or placeholders that stand for one. */
type Viewer<Key extends keyof Actor> = { [Name in Key]: Actor[Name] | SQLWrapper };

/** For prepared statements, which are then run with the actor's own fields. */
export const anyActor = {
  memberId: sql.placeholder('memberId'),
  orgId: sql.placeholder('orgId'),
  role: sql.placeholder('role'),
  email: sql.placeholder('email'),
  deptIds: sql.placeholder('deptIds'),
};

/** On `roots`: it is open to the viewer as one of the host company. Hosts see all that it holds. */
export const hostedBy = (viewer: Viewer<'memberId' | 'orgId' | 'role' | 'deptIds'>) => sql<boolean | null>`(
  ${roots.orgId} = ${viewer.orgId} and (
    ${roots.companyWide} or ${roots.ownerId} = ${viewer.memberId} or ${viewer.role} = 'admin' or exists (
      select from ${grants}
      where ${grants.rootId} = ${roots.id} and (
        ${grants.memberId} = ${viewer.memberId} or
        ${grants.deptId} = any(${Array.isArray(viewer.deptIds) ? idArray(viewer.deptIds) : viewer.deptIds})))))`;

/** On `roots` with `members` and their `departments`. */
export const isActiveHost = sql`${members.status} = 'active' and ${hostedBy({
  memberId: members.id,
  orgId: members.orgId,
  role: members.role,
  deptIds: departments.lineage,
})}`;

/** On `shares`: it was sent to the viewer's address, and no other member of theirs has accepted it. */
export const addressedTo = ({ email, memberId }: Viewer<'email' | 'memberId'>) =>
  sql`(${shares.partnerEmail} = ${email} and coalesce(${shares.partnerMemberId} = ${memberId}, true))`;

/** Null stands for the host. */
type ShareId = string | null | SQLWrapper;

/** On `items`: the partner with this share is in its audience. */
export const inAudienceOf = (shareId: ShareId) => sql`coalesce(${items.shareId} = ${shareId}, true)`;

export const shareState = (now: Date | SQLWrapper) => sql<ShareState>`(case
  when ${shares.revokedAt} is not null then 'revoked'
  when ${shares.expiresAt} < ${now} then 'expired'
  when ${shares.partnerMemberId} is null then 'invited'
  else 'active' end)`;

export const isOpenAt = (now: Date | SQLWrapper) => sql`${shareState(now)} in ('invited', 'active')`;

/** On `shares` with the host's `orgs`: it is open, and its last day is at most three days off. */
export const endsSoon = (now: Date | SQLWrapper) =>
  and(
    isNull(shares.revokedAt),
    // The loose upper bound is for the index.
    sql`${shares.expiresAt} between ${now} and ${now}::timestamptz + make_interval(days => ${REMINDER_DAYS + 2})`,
    sql`${shares.expiresOn} - (${now}::timestamptz at time zone ${orgs.timeZone})::date <= ${REMINDER_DAYS}`,
  );

/** `remindedAt` for a new last day. The mail that names a day this near is reminder enough. */
export const remindedAtFor = (expiresOn: string | null, timeZone: string, now: Date) =>
  expiresOn && expiresOn <= addDays(dayOf(now, timeZone), REMINDER_DAYS) ? now : null;

/** On `shares` with `items`: the file is there for that partner to download. Nobody waits for their own upload. */
export const isMeantFor = sql`(
  ${shares.folderId} = ${items.rootId} and ${shares.revokedAt} is null and ${inAudienceOf(shares.id)}
  and ${shares.id} is distinct from ${items.authorShareId})`;

/** On `items`: these, and everything below them. */
export const within = (ids: string[]) =>
  sql`(${items.id} = any(${idArray(ids)}) or ${items.lineage} && ${idArray(ids)})`;

const filesOfRoot = (shareId: ShareId) => sql`
  ${items} where ${items.rootId} = ${roots.id} and ${items.kind} = 'file' and ${items.trashedAt} is null
  and ${inAudienceOf(shareId)}`;

/** On `roots`: when a file that this share can see was last added. */
export const lastFileAt = (shareId: ShareId) =>
  sql`(select max(${items.updatedAt}) from ${filesOfRoot(shareId)})`;

/**
 * On `roots`: somebody else has added a file that the member can see since they last looked. The order keeps
 * PostgreSQL on the index, where `exists` lets it scan the table in the hope of an early hit.
 */
export const hasNewsFor = (memberId: string | SQLWrapper, shareId: ShareId): SQL<boolean> => sql`((
  select true from ${filesOfRoot(shareId)} and ${items.updatedBy} <> ${memberId}
    and ${items.updatedAt} > coalesce(
      (select ${visits.seenAt} from ${visits}
       where ${visits.memberId} = ${memberId} and ${visits.rootId} = ${roots.id}),
      '-infinity')
  order by ${items.updatedAt} desc limit 1) is not null)`;
