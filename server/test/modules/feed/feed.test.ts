import { describe, expect, it } from 'vitest';
import { listItemIds } from '../../support/lists.js';
import {
  createMember,
  insertBlock,
  insertConnection,
  insertFollow,
  markMemberDeleted,
  suspendMember,
} from '../../support/members.js';
import { createAuthorAndFollower, publishPost, publishReel, publishStory, sendPost } from '../../support/posts.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { downloadUpload } from '../../support/uploads.js';

setUpTestApp();

describe('contents', () => {
  it('lists the posts and reels of the member, followees and connections, newest first', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const peer = await createMember();
    await insertConnection(follower, peer);
    const ownPost = await publishPost(follower);
    const reel = await publishReel(author);
    const peerPost = await publishPost(peer, { visibility: 'connections' });
    await publishStory(author);
    await publishPost(await createMember());

    expect(await listItemIds(follower, '/feed')).toEqual([peerPost.id, reel.id, ownPost.id]);
  });

  it('lists a post once when its author is both followed and connected', async () => {
    const { author, follower } = await createAuthorAndFollower();
    await insertConnection(follower, author);
    const post = await publishPost(author);

    expect(await listItemIds(follower, '/feed')).toEqual([post.id]);
  });

  it('lists only reels under /reels', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const reel = await publishReel(author);
    await publishPost(author);

    expect(await listItemIds(follower, '/reels')).toEqual([reel.id]);
  });
});

describe('pagination', () => {
  it('lists five posts with one createdAt once each while a sixth is published', async () => {
    const { author, follower } = await createAuthorAndFollower();
    testApp.clock.setTime('2027-03-01T06:00:00Z');
    const responses = await Promise.all(Array.from({ length: 5 }, () => sendPost(author)));
    const firstPage = (await follower.get('/feed', { limit: 2 })).json();
    testApp.clock.advanceTime(1000);
    const sixthPost = await publishPost(author);

    const laterIds = await listItemIds(follower, '/feed', { limit: 2, cursor: firstPage.nextCursor });

    const expectedIds = responses.map((response) => response.json().id).sort();
    expect([...firstPage.items.map(({ id }) => id), ...laterIds].sort()).toEqual(expectedIds);
    expect((await listItemIds(follower, '/feed'))[0]).toBe(sixthPost.id);
  });

  it.each([1, 2, 3, 7])('merges unevenly active authors in order at page size %i', async (limit) => {
    const follower = await createMember();
    const authors = await Promise.all(Array.from({ length: 5 }, () => createMember({ plan: 'pro' })));
    await Promise.all(authors.map((author) => insertFollow(follower, author)));
    const expectedIds = [];
    for (const authorIndex of [4, 0, 0, 3, 1, 0, 0, 0, 0, 2, 1, 1]) {
      expectedIds.unshift((await publishPost(authors[authorIndex])).id);
      await publishPost(authors[4 - authorIndex], { visibility: 'connections' });
    }

    expect(await listItemIds(follower, '/feed', { limit })).toEqual(expectedIds);
  });
});

describe('visibility', () => {
  it('shows a follower no trace of a connections-only reel', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const post = await publishPost(author);
    const reel = await publishReel(author, { visibility: 'connections' });

    expect(await listItemIds(follower, '/feed')).toEqual([post.id]);
    expect(await listItemIds(follower, '/reels')).toEqual([]);
    expect(await listItemIds(follower, `/members/${author.id}/posts`)).toEqual([post.id]);
    expect((await follower.get(`/posts/${reel.id}`)).statusCode).toBe(404);
    expect((await downloadUpload(follower, reel.media[0].uploadId)).statusCode).toBe(404);
  });

  it('serves the media of a connections-only reel to a connection', async () => {
    const { author, follower } = await createAuthorAndFollower();
    await insertConnection(author, follower);
    const reel = await publishReel(author, { visibility: 'connections' });

    expect((await downloadUpload(follower, reel.media[0].uploadId)).statusCode).toBe(200);
  });

  it('hides the posts of an author who blocks the viewer', async () => {
    const { author, follower } = await createAuthorAndFollower();
    await publishPost(author);

    await insertBlock(author, follower);

    expect(await listItemIds(follower, '/feed')).toEqual([]);
  });

  it.each([
    ['deleted', markMemberDeleted],
    ['suspended', suspendMember],
  ])('hides the posts of a %s author', async (_state, deactivateMember) => {
    const { author, follower } = await createAuthorAndFollower();
    await publishPost(author);

    await deactivateMember(author);

    expect(await listItemIds(follower, '/feed')).toEqual([]);
  });

  it('lists no posts on a connections-only profile for other members', async () => {
    const author = await createMember({ profileVisibility: 'connections' });
    await publishPost(author);

    expect(await listItemIds(await createMember(), `/members/${author.id}/posts`)).toEqual([]);
  });
});
