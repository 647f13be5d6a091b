import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns.js';
import { defineUserReference } from './users.js';

/** Each connection is stored in both directions, so a lookup needs one index scan. */
export const connections = pgTable(
  'connections',
  { userId: defineUserReference(), peerId: defineUserReference(), createdAt: defineTimestamp().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.peerId] }),
    index().on(table.peerId, table.createdAt, table.userId),
    check('connections_distinct_members', sql`user_id <> peer_id`),
  ],
);

export const follows = pgTable(
  'follows',
  { followerId: defineUserReference(), followeeId: defineUserReference(), createdAt: defineTimestamp().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.createdAt, table.followerId),
    check('follows_distinct_members', sql`follower_id <> followee_id`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: defineUserReference(), blockedId: defineUserReference(), createdAt: defineTimestamp().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
    check('blocks_distinct_members', sql`blocker_id <> blocked_id`),
  ],
);
