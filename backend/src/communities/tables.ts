import { membershipStates } from '@pabal/contract/communities/memberships';
import { postKinds } from '@pabal/contract/communities/posts';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../core/db/columns';
import { memberRef, orgRef } from '../orgs/tables';

export const membershipState = pgEnum('community_membership_state', membershipStates);
export const postKind = pgEnum('post_kind', postKinds);

export const communities = pgTable('communities', {
  id: primaryId(),
  name: text().notNull(),
  hostOrgId: orgRef().notNull(),
  createdAt: instant().notNull(),
});

export const communityRef = () => uuid().references(() => communities.id);

/** A whole organization, or one address. Leaving deletes the row. */
export const memberships = pgTable(
  'community_memberships',
  {
    id: primaryId(),
    communityId: communityRef().notNull(),
    orgId: orgRef(),
    email: text(),
    /** The member who accepted for the address. */
    memberId: memberRef(),
    state: membershipState().notNull(),
    isAdviser: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('community_memberships_org_or_address', sql`(${table.orgId} is null) <> (${table.email} is null)`),
    check('community_memberships_adviser_is_org', sql`not ${table.isAdviser} or ${table.orgId} is not null`),
    unique().on(table.orgId, table.communityId),
    unique().on(table.email, table.communityId),
    index().on(table.memberId),
    index().on(table.communityId, table.createdAt, table.id),
  ],
);

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    communityId: communityRef().notNull(),
    authorId: memberRef().notNull(),
    kind: postKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    isOpen: boolean().notNull(),
    answeredBy: memberRef(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('posts_board_is_open', sql`${table.kind} = 'advice' or ${table.isOpen}`),
    index().on(table.communityId, table.kind, table.createdAt, table.id),
  ],
);

export const replies = pgTable(
  'post_replies',
  {
    id: primaryId(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: memberRef().notNull(),
    text: text().notNull(),
    /** As it was when they wrote it. */
    byConsultant: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id)],
);
