import { describe, expect, it } from 'vitest';
import { listItemIds } from '../../support/lists.js';
import {
  createMember,
  insertConnection,
  insertFollow,
  markMemberDeleted,
  purgeMember,
  restoreMember,
  suspendMember,
} from '../../support/members.js';
import { listNotificationKinds } from '../../support/notifications.js';
import { getProfile } from '../../support/relationships.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

it('counts concurrent follows by one member once', async () => {
  const [follower, followee] = await Promise.all([createMember(), createMember()]);

  await Promise.all(Array.from({ length: 5 }, () => follower.put(`/follows/${followee.id}`)));

  expect(await getProfile(follower, followee)).toMatchObject({
    relationship: { isFollowing: true },
    details: { followerCount: 1 },
  });
});

it('undoes the count and the notification on an unfollow', async () => {
  const [follower, followee] = await Promise.all([createMember(), createMember()]);
  await follower.put(`/follows/${followee.id}`);

  await follower.delete(`/follows/${followee.id}`);

  expect((await getProfile(followee)).details.followerCount).toBe(0);
  expect(await listNotificationKinds(followee)).toEqual([]);
});

it('lists each follower once when all share one timestamp', async () => {
  testApp.clock.setTime('2027-03-01T10:00:00Z');
  const [followee, ...followers] = await Promise.all(Array.from({ length: 6 }, () => createMember()));
  await Promise.all(followers.map((follower) => insertFollow(follower, followee)));

  const followerIds = await listItemIds(followee, `/members/${followee.id}/followers`, { limit: 2 });

  expect(followerIds.sort()).toEqual(followers.map(({ id }) => id).sort());
});

describe('the counts on a profile with two peers', () => {
  it.each([
    ['suspended', 1, [suspendMember]],
    ['suspended and restored', 2, [suspendMember, restoreMember]],
    ['suspended and deleted', 1, [suspendMember, markMemberDeleted]],
    ['deleted and purged', 1, [markMemberDeleted, purgeMember]],
    ['purged while active', 1, [purgeMember]],
  ])('after one peer is %s are %i', async (_description, expectedCount, steps) => {
    const [member, ...peers] = await Promise.all([createMember(), createMember(), createMember()]);
    for (const peer of peers) {
      await insertConnection(member, peer);
      await insertFollow(peer, member);
      await insertFollow(member, peer);
    }

    for (const runStep of steps) {
      await runStep(peers[0]);
    }

    expect((await getProfile(member)).details).toMatchObject({
      connectionCount: expectedCount,
      followerCount: expectedCount,
    });
  });
});
