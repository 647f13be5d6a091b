import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock } from '../../support/members.js';
import { fetchPost, publishComment, publishPost } from '../../support/posts.js';
import { connectSocket, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp } from '../../support/test-app.js';

setUpTestApp();

async function createCommentedPost() {
  const author = await createMember();
  const commenter = await createMember();
  const { id: postId } = await publishPost(author);
  const comment = await publishComment(commenter, postId);
  return { author, commenter, postId, comment, commentsPath: `/posts/${postId}/comments` };
}

it('lists comments newest first across pages', async () => {
  const { author, postId, comment, commentsPath } = await createCommentedPost();
  const reply = await publishComment(author, postId);

  expect(await listItemIds(author, commentsPath, { limit: 1 })).toEqual([reply.id, comment.id]);
});

it('stores a repeated clientId once', async () => {
  const author = await createMember();
  const post = await publishPost(author);
  const body = { clientId: randomUUID(), text: 'Agreed' };

  const responses = await Promise.all([1, 2].map(() => author.post(`/posts/${post.id}/comments`, body)));

  expect(responses[0].json()).toEqual(responses[1].json());
  expect((await fetchPost(author, post.id)).commentCount).toBe(1);
});

it.each([0, 1001])('refuses a comment of %i characters', async (length) => {
  const { author, commentsPath } = await createCommentedPost();

  const response = await author.post(commentsPath, { clientId: randomUUID(), text: 'a'.repeat(length) });

  expect(response.statusCode).toBe(400);
});

it('gives 404 for the comments of a hidden post', async () => {
  const { author, commenter, postId, commentsPath } = await createCommentedPost();

  await author.put(`/posts/${postId}`, { text: 'A note', visibility: 'connections', tags: [] });

  expect((await commenter.get(commentsPath)).statusCode).toBe(404);
  expect((await commenter.post(commentsPath, { clientId: randomUUID(), text: 'Hello' })).statusCode).toBe(404);
});

it.each(['author', 'commenter'] as const)('lets the %s delete a comment', async (role) => {
  const fixture = await createCommentedPost();

  await fixture[role].delete(`/comments/${fixture.comment.id}`);

  expect((await fetchPost(fixture.author, fixture.postId)).commentCount).toBe(0);
});

it('refuses deletion by any other member', async () => {
  const { comment } = await createCommentedPost();

  expect((await (await createMember()).delete(`/comments/${comment.id}`)).statusCode).toBe(403);
});

it("omits a blocked member's comment from the list and the count", async () => {
  const { author, commenter, postId, commentsPath } = await createCommentedPost();

  await insertBlock(author, commenter);

  expect(await listItemIds(author, commentsPath)).toEqual([]);
  expect((await fetchPost(author, postId)).commentCount).toBe(0);
});

it("makes the post author's device reload its badges when a comment is deleted", async () => {
  const { author, commenter, comment } = await createCommentedPost();
  const event = waitForEvent(await connectSocket(author.accessToken), 'notifications:changed');

  await commenter.delete(`/comments/${comment.id}`);

  expect(await event).toEqual({});
});
