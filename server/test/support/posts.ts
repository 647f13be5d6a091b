import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { CreatePostBody } from '../../src/modules/posts/schemas.js';
import { createMember, insertFollow, type TestMember } from './members.js';
import { testApp } from './test-app.js';
import { createUpload } from './uploads.js';

type PostFields = Partial<CreatePostBody>;

export function sendPost(author: TestMember, fields: PostFields = {}) {
  return author.post('/posts', { clientId: randomUUID(), text: 'A note', visibility: 'public', ...fields });
}

/** Publishes a post, then advances the clock, so that consecutive posts have a defined order. */
export async function publishPost(author: TestMember, fields: PostFields = {}) {
  const response = await sendPost(author, fields);
  expect(response.statusCode, response.body).toBe(200);
  testApp.clock.advanceTime(1);
  return response.json();
}

export async function publishReel(author: TestMember, fields: PostFields = {}) {
  const { uploadId } = await createUpload(author, { purpose: 'post_video' });
  return publishPost(author, { kind: 'reel', uploadIds: [uploadId], ...fields });
}

export async function publishStory(author: TestMember, fields: PostFields = {}) {
  const { uploadId } = await createUpload(author, { purpose: 'post_image' });
  return publishPost(author, { kind: 'story', uploadIds: [uploadId], ...fields });
}

export async function publishComment(author: TestMember, postId: string, text = 'Agreed') {
  const response = await author.post(`/posts/${postId}/comments`, { clientId: randomUUID(), text });
  expect(response.statusCode, response.body).toBe(200);
  testApp.clock.advanceTime(1);
  return response.json();
}

export async function createAuthorAndFollower() {
  const author = await createMember({ plan: 'pro' });
  const follower = await createMember();
  await insertFollow(follower, author);
  return { author, follower };
}

export async function fetchPost(viewer: TestMember, postId: string) {
  return (await viewer.get(`/posts/${postId}`)).json();
}
