import { addHours } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import { buildFirmAdminCondition, buildFirmVisibilityCondition } from '../../authorization/firms.js';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { firms } from '../../db/schema/firms.js';
import { posts } from '../../db/schema/posts.js';
import { runTransaction } from '../../db/transactions.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { insertMentions, recordMentions } from '../citations/mentions.js';
import { assertParagraphReadable } from '../citations/quotes.js';
import { spendPostAllowance } from '../plans/allowances.js';
import { attachMedia } from './media.js';
import type { CreatePostBody, Post, UpdatePostBody } from './schemas.js';
import { getOwnPost, getPost } from './service.js';

const STORY_LIFETIME_HOURS = 24;

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(posts)
    .values({
      authorId: sql.placeholder('authorId'),
      firmId: sql.placeholder('firmId'),
      clientId: sql.placeholder('clientId'),
      kind: sql.placeholder('kind'),
      text: sql.placeholder('text'),
      visibility: sql.placeholder('visibility'),
      tags: sql.placeholder('tags'),
      quotedParagraphId: sql.placeholder('quotedParagraphId'),
      // Wrapped, because Drizzle's timestamp encoder throws on a null placeholder value.
      expiresAt: sql`${sql.placeholder('expiresAt')}`,
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing({ target: [posts.authorId, posts.clientId] })
    .returning()
    .prepare('insert_post'),
);

function assertContentValid(
  { text, visibility }: UpdatePostBody,
  { hasAttachment, isFirmUpdate }: { hasAttachment: boolean; isFirmUpdate: boolean },
): void {
  if (text === '' && !hasAttachment) {
    throw new ApiError(422, 'empty_post', 'A post needs text, media or a quoted paragraph');
  }
  if (isFirmUpdate && visibility !== 'public') {
    throw new ApiError(400, 'validation_failed', 'visibility of a firm update must be "public"');
  }
}

async function assertMayPublishForFirm({ db }: Context, userId: string, firmId: string): Promise<void> {
  const [firm] = await db
    .select({ isAdmin: buildFirmAdminCondition(userId, firmId) })
    .from(firms)
    .where(and(eq(firms.id, firmId), buildFirmVisibilityCondition(firmId)));
  if (!requireFound(firm, 'Firm').isAdmin) {
    throw new ApiError(403, 'forbidden', 'Only an admin of the firm may publish its updates');
  }
}

export async function createPost(
  context: Context,
  authorId: string,
  { uploadIds, ...fields }: CreatePostBody,
): Promise<Post> {
  assertContentValid(fields, {
    hasAttachment: uploadIds.length > 0 || fields.quotedParagraphId !== undefined,
    isFirmUpdate: fields.firmId !== undefined,
  });
  if (fields.firmId) {
    await assertMayPublishForFirm(context, authorId, fields.firmId);
  }
  await assertParagraphReadable(context, authorId, fields.quotedParagraphId);

  const createdAt = context.clock.getNow();
  const expiresAt = fields.kind === 'story' ? addHours(createdAt, STORY_LIFETIME_HOURS) : null;
  const values = { firmId: null, quotedParagraphId: null, ...fields, authorId, createdAt, expiresAt };
  await runTransaction(context.db, async (transaction) => {
    const [post] = await getInsertQuery(transaction).execute(values);
    // A repeated clientId inserts no row and spends no allowance.
    if (post) {
      await spendPostAllowance(transaction, authorId, createdAt);
      await attachMedia(transaction, post, uploadIds);
    }
    if (post && post.kind !== 'story') {
      await insertMentions(transaction, { postId: post.id }, post);
    }
  });
  return getOwnPost(context, authorId, fields.clientId);
}

export async function updatePost(
  context: Context,
  userId: string,
  postId: string,
  body: UpdatePostBody,
): Promise<Post> {
  const { canManage, media, quote, firm, text } = await getPost(context, userId, postId);
  if (!canManage) {
    throw new ApiError(403, 'forbidden', 'Only the author or an admin of the firm may edit a post');
  }
  assertContentValid(body, { hasAttachment: media.length > 0 || quote !== null, isFirmUpdate: firm !== null });

  await context.db.transaction(async (transaction) => {
    const [post] = await transaction
      .update(posts)
      .set({ ...body, editedAt: body.text === text ? undefined : context.clock.getNow() })
      .where(eq(posts.id, postId))
      .returning();
    await recordMentions(transaction, { postId }, requireFound(post, 'Post'));
  });
  return getPost(context, userId, postId);
}
