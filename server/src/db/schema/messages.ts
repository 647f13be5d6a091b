import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { uploads } from './files.js';
import { defineQuotedParagraphReference } from './judgments.js';
import { posts } from './posts.js';
import { defineUserReference, users } from './users.js';

export const messageKindEnum = pgEnum('message_kind', ['text', 'file', 'post', 'quote', 'deleted']);

export const MESSAGE_CLIENT_ID_CONSTRAINT = 'messages_sender_id_client_id_unique';

/** A thread is two rows, one per member, so it outlives the purge of either. Lock both in `userId` order. */
export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: uuid().notNull(),
    userId: defineUserReference(),
    peerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The API's `memberId` for this thread. `threadId` substitutes for the id of a purged peer. */
    peerKey: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(peer_id, thread_id)`),
    /** Increases by 1, in both rows, with each sent or deleted message. */
    revision: integer().notNull(),
    receivedSequence: integer().notNull(),
    readSequence: integer().notNull().default(0),
    lastMessageAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    unique('thread_members_user_id_peer_key_unique').on(table.userId, table.peerKey),
    index().on(table.peerId),
    index().on(table.userId, table.lastMessageAt, table.peerKey),
    index('thread_members_unread_index')
      .on(table.userId)
      .where(sql`read_sequence < received_sequence`),
  ],
);

/** A deleted message stays as a tombstone, so a retry cannot recreate it and other devices learn of the deletion. */
export const messages = pgTable(
  'messages',
  {
    id: defineId(),
    threadId: uuid().notNull(),
    senderId: defineUserReference(),
    clientId: uuid().notNull(),
    /** The thread revision that created the message. It orders the thread. */
    sequence: integer().notNull(),
    /** The thread revision that last changed the message. */
    revision: integer().notNull(),
    kind: messageKindEnum().notNull(),
    text: text().notNull(),
    uploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    postId: uuid().references(() => posts.id, { onDelete: 'set null' }),
    quotedParagraphId: defineQuotedParagraphReference(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'messages_thread_member_fk',
      columns: [table.threadId, table.senderId],
      foreignColumns: [threadMembers.threadId, threadMembers.userId],
    }).onDelete('cascade'),
    unique(MESSAGE_CLIENT_ID_CONSTRAINT).on(table.senderId, table.clientId),
    unique('messages_thread_id_sequence_unique').on(table.threadId, table.sequence),
    unique('messages_thread_id_revision_unique').on(table.threadId, table.revision),
    index().on(table.threadId, table.senderId, table.sequence),
    index()
      .on(table.uploadId)
      .where(sql`upload_id is not null`),
    index()
      .on(table.postId)
      .where(sql`post_id is not null`),
    index()
      .on(table.quotedParagraphId)
      .where(sql`quoted_paragraph_id is not null`),
    check('messages_single_reference', sql`num_nonnulls(upload_id, post_id, quoted_paragraph_id) <= 1`),
  ],
);
