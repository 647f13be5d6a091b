import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { firmFollows, firmMembers, firms } from '../../src/db/schema/firms.js';
import { createComment } from '../../src/modules/comments/service.js';
import type { Attachment } from '../../src/modules/files/attachments.js';
import { likePost } from '../../src/modules/posts/likes.js';
import { createPost } from '../../src/modules/posts/publishing.js';
import { createPostBodySchema } from '../../src/modules/posts/schemas.js';
import { createPdf, storeSeedFile } from './files.js';
import { getSeedParagraphId } from './judgments.js';
import { createPastContext } from './member-records.js';
import { getSeedMemberId } from './members.js';
import { renderPicture } from './pictures.js';
import { FIRM_UPDATES, MEMBER_POSTS, type SeedPost } from './post-records.js';

type AuthoredPost = SeedPost & { authorId: string; firmId?: string };

const LIKER_MAILBOXES = ['nisha', 'rohan', 'sana', 'anika', 'tara', 'vikram', 'kabir', 'arjun', 'dev'];

async function storeMedia(context: Context, { authorId, video, pictures = [], pdf }: AuthoredPost): Promise<string[]> {
  const media: Attachment[] = [];
  if (video) {
    const content = await readFile(new URL(`videos/${video}.mp4`, import.meta.url));
    media.push(await storeSeedFile(context, authorId, { name: `${video}.mp4`, content, purpose: 'post_video' }));
  }
  for (const picture of pictures) {
    const content = await renderPicture(picture);
    media.push(await storeSeedFile(context, authorId, { name: `${picture}.jpg`, content, purpose: 'post_image' }));
  }
  if (pdf) {
    const content = createPdf(pdf.title, pdf.paragraphs);
    media.push(await storeSeedFile(context, authorId, { name: `${pdf.title}.pdf`, content }));
  }
  return media.map(({ uploadId }) => uploadId);
}

async function publishSeedPost(context: Context, record: AuthoredPost): Promise<void> {
  const { authorId, ageHours, quote, likeCount = 0, comments = [] } = record;
  const postContext = createPastContext(context, ageHours);
  const body = createPostBodySchema.parse({
    visibility: 'public',
    ...record,
    clientId: randomUUID(),
    quotedParagraphId: quote && (await getSeedParagraphId(context, ...quote)),
    uploadIds: await storeMedia(postContext, record),
  });
  const post = await createPost(postContext, authorId, body);
  for (const mailbox of LIKER_MAILBOXES.slice(0, likeCount)) {
    await likePost(postContext, await getSeedMemberId(context, mailbox), post.id);
  }
  for (const [index, [mailbox, text]] of comments.entries()) {
    const commentContext = createPastContext(context, ageHours - (index + 1) / 2);
    await createComment(commentContext, await getSeedMemberId(context, mailbox), post.id, {
      clientId: randomUUID(),
      text,
    });
  }
}

/** Assigns each update to an admin of a firm that the free login follows. */
async function assignFirmUpdates(context: Context): Promise<AuthoredPost[]> {
  const publishers = await context.db
    .selectDistinctOn([firms.name], { firmId: firms.id, authorId: firmMembers.userId })
    .from(firms)
    .innerJoin(firmFollows, eq(firmFollows.firmId, firms.id))
    .innerJoin(firmMembers, and(eq(firmMembers.firmId, firms.id), eq(firmMembers.isAdmin, true)))
    .where(eq(firmFollows.followerId, await getSeedMemberId(context, 'anika')))
    .orderBy(firms.name);
  return FIRM_UPDATES.flatMap((update, index) => {
    const publisher = publishers[index];
    return publisher ? { ...update, ...publisher } : [];
  });
}

export async function seedPosts(context: Context): Promise<void> {
  const records = await assignFirmUpdates(context);
  for (const record of MEMBER_POSTS) {
    records.push({ ...record, authorId: await getSeedMemberId(context, record.author) });
  }
  // Oldest first, because a usage counter only moves forward in time.
  for (const record of records.sort((first, second) => second.ageHours - first.ageHours)) {
    await publishSeedPost(context, record);
  }
}
