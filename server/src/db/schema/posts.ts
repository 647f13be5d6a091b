import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, primaryKey, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';
import { uploads } from './files.js';
import { firms } from './firms.js';
import { defineQuotedParagraphReference } from './judgments.js';
import { defineUserReference, visibilityEnum } from './users.js';

export const postKindEnum = pgEnum('post_kind', ['post', 'reel', 'story']);

export const posts = pgTable(
  'posts',
  {
    id: defineId(),
    authorId: defineUserReference(),
    /** Set for a firm update, whose author is the admin who published it. */
    firmId: uuid().references(() => firms.id, { onDelete: 'cascade' }),
    clientId: uuid().notNull(),
    kind: postKindEnum().notNull().default('post'),
    text: text().notNull(),
    visibility: visibilityEnum().notNull(),
    tags: definePracticeAreas(),
    quotedParagraphId: defineQuotedParagraphReference(),
    /** Maintained by a trigger on `post_likes`. */
    likeCount: integer().notNull().default(0),
    /** Maintained by a trigger on `comments`. */
    commentCount: integer().notNull().default(0),
    expiresAt: defineTimestamp(),
    editedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('posts_author_id_client_id_unique').on(table.authorId, table.clientId),
    index('posts_member_timeline_index')
      .on(table.authorId, table.createdAt, table.id, table.visibility)
      .where(sql`kind <> 'story' and firm_id is null`),
    index('posts_firm_timeline_index')
      .on(table.firmId, table.createdAt, table.id)
      .where(sql`firm_id is not null`),
    index('posts_reel_timeline_index')
      .on(table.authorId, table.createdAt, table.id, table.visibility)
      .where(sql`kind = 'reel'`),
    index('posts_story_author_index')
      .on(table.authorId, table.expiresAt)
      .where(sql`kind = 'story'`),
    index('posts_story_expiry_index')
      .on(table.expiresAt)
      .where(sql`kind = 'story'`),
    index()
      .on(table.quotedParagraphId)
      .where(sql`quoted_paragraph_id is not null`),
    check('posts_only_stories_expire', sql`(kind = 'story') = (expires_at is not null)`),
    check('posts_firm_update_is_public_post', sql`firm_id is null or (kind = 'post' and visibility = 'public')`),
  ],
);

const definePostReference = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const postMedia = pgTable(
  'post_media',
  {
    postId: definePostReference(),
    position: smallint().notNull(),
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.postId, table.position] }), index().on(table.uploadId)],
);

export const postLikes = pgTable(
  'post_likes',
  { postId: definePostReference(), userId: defineUserReference(), createdAt: defineTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    id: defineId(),
    postId: definePostReference(),
    authorId: defineUserReference(),
    clientId: uuid().notNull(),
    text: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('comments_author_id_client_id_unique').on(table.authorId, table.clientId),
    index().on(table.postId, table.createdAt, table.id),
    index().on(table.postId, table.authorId),
  ],
);

export const storyViews = pgTable(
  'story_views',
  { postId: definePostReference(), viewerId: defineUserReference() },
  (table) => [primaryKey({ columns: [table.postId, table.viewerId] }), index().on(table.viewerId)],
);
