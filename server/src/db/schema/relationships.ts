import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, uniqueIndex } from 'drizzle-orm/pg-core';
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
    index().on(table.followerId, table.createdAt, table.followeeId),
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

/** Pending requests. Two members have at most one, in either direction. */
export const connectionRequests = pgTable(
  'connection_requests',
  { senderId: defineUserReference(), recipientId: defineUserReference(), createdAt: defineTimestamp().notNull() },
  (table) => [
    primaryKey({ columns: [table.senderId, table.recipientId] }),
    uniqueIndex('connection_requests_pair_unique').on(
      sql`least(sender_id, recipient_id)`,
      sql`greatest(sender_id, recipient_id)`,
    ),
    index().on(table.recipientId, table.createdAt, table.senderId),
    index().on(table.senderId, table.createdAt, table.recipientId),
    check('connection_requests_distinct_members', sql`sender_id <> recipient_id`),
  ],
);

/** After a decline, `senderId` cannot send `recipientId` another request until `expiresAt`. */
export const requestCooldowns = pgTable(
  'request_cooldowns',
  { senderId: defineUserReference(), recipientId: defineUserReference(), expiresAt: defineTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.senderId, table.recipientId] }), index().on(table.recipientId)],
);

/** Maintained by triggers. Only active members are counted; a member without a row has counts of 0. */
export const relationshipCounts = pgTable('relationship_counts', {
  userId: defineUserReference().primaryKey(),
  connectionCount: integer().notNull().default(0),
  followerCount: integer().notNull().default(0),
});
