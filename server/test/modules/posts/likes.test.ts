import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { notifications } from '../../../src/db/schema/notifications.js';
import { createMember, purgeMember } from '../../support/members.js';
import { fetchPost, publishPost } from '../../support/posts.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

async function createLikedPost() {
  const author = await createMember();
  const reader = await createMember();
  const { id: postId } = await publishPost(author);
  await reader.put(`/posts/${postId}/like`);
  return { author, reader, postId };
}

const countNotifications = (postId: string) => testApp.db.$count(notifications, eq(notifications.postId, postId));

it('counts concurrent likes by one member once', async () => {
  const reader = await createMember();
  const post = await publishPost(await createMember());

  await Promise.all(Array.from({ length: 5 }, () => reader.put(`/posts/${post.id}/like`)));

  expect(await fetchPost(reader, post.id)).toMatchObject({ likeCount: 1, isLiked: true });
});

it('reports isLiked for the viewer only', async () => {
  const { author, postId } = await createLikedPost();

  expect(await fetchPost(author, postId)).toMatchObject({ likeCount: 1, isLiked: false });
});

it('notifies the author', async () => {
  const { postId } = await createLikedPost();

  expect(await countNotifications(postId)).toBe(1);
});

it('removes the like and its notification, also when repeated', async () => {
  const { reader, postId } = await createLikedPost();

  await reader.delete(`/posts/${postId}/like`);
  await reader.delete(`/posts/${postId}/like`);

  expect(await fetchPost(reader, postId)).toMatchObject({ likeCount: 0, isLiked: false });
  expect(await countNotifications(postId)).toBe(0);
});

it('corrects the count when the member is purged', async () => {
  const { author, reader, postId } = await createLikedPost();

  await purgeMember(reader);

  expect((await fetchPost(author, postId)).likeCount).toBe(0);
});

it('gives 404 for a hidden post', async () => {
  const post = await publishPost(await createMember(), { visibility: 'connections' });

  expect((await (await createMember()).put(`/posts/${post.id}/like`)).statusCode).toBe(404);
});
