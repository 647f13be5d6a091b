import { expect, it } from 'vitest';
import { createFirm, createFirmAdmin, createFirmMember } from '../../support/firms.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertFollow } from '../../support/members.js';
import { createAuthorAndFollower, publishPost, sendPost } from '../../support/posts.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

it("merges a followed firm's updates into the feed", async () => {
  const firm = await createFirm();
  const { author, follower } = await createAuthorAndFollower();
  await follower.put(`${firm.path}/follow`);
  const olderPost = await publishPost(author);
  const update = await publishPost(firm.admin, { firmId: firm.id });
  const newerPost = await publishPost(author);

  expect(await listItemIds(follower, '/feed', { limit: 1 })).toEqual([newerPost.id, update.id, olderPost.id]);
});

it('lists an update under the firm and not under its author', async () => {
  const firm = await createFirm();
  const reader = await createMember();
  await insertFollow(reader, firm.admin);

  const update = await publishPost(firm.admin, { firmId: firm.id });

  expect(await listItemIds(reader, `${firm.path}/posts`)).toEqual([update.id]);
  expect(await listItemIds(reader, `/members/${firm.admin.id}/posts`)).toEqual([]);
  expect(await listItemIds(reader, '/feed')).toEqual([]);
});

it('refuses an update by a member who is not an admin', async () => {
  const firm = await createFirm();

  expect((await sendPost(await createFirmMember(firm), { firmId: firm.id })).statusCode).toBe(403);
});

it('refuses a connections-only update', async () => {
  const firm = await createFirm();

  expect((await sendPost(firm.admin, { firmId: firm.id, visibility: 'connections' })).statusCode).toBe(400);
});

it("counts updates against the admin's daily limit", async () => {
  testApp.clock.setTime('2027-03-01T06:00:00Z');
  const firm = await createFirm();
  await Promise.all(Array.from({ length: 5 }, () => publishPost(firm.admin, { firmId: firm.id })));

  expect((await sendPost(firm.admin)).json().code).toBe('plan_limit_reached');
});

it('lets another admin delete an update', async () => {
  const firm = await createFirm();
  const update = await publishPost(firm.admin, { firmId: firm.id });

  expect((await (await createFirmAdmin(firm)).delete(`/posts/${update.id}`)).statusCode).toBe(204);
});
