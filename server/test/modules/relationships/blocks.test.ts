import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listItemIds } from '../../support/lists.js';
import { insertFollow } from '../../support/members.js';
import { createConnectedMembers } from '../../support/messages.js';
import { createPendingRequest, getConnectionStatus, getProfile } from '../../support/relationships.js';
import { setUpTestApp } from '../../support/test-app.js';

setUpTestApp();

async function createBlock() {
  const { sender: blocker, recipient: blocked } = await createConnectedMembers();
  await insertFollow(blocker, blocked);
  await insertFollow(blocked, blocker);
  await blocker.put(`/blocks/${blocked.id}`);
  return { blocker, blocked };
}

it('restores neither the connection nor the follows on an unblock', async () => {
  const { blocker, blocked } = await createBlock();

  await blocker.delete(`/blocks/${blocked.id}`);

  const expectedRelationship = { connectionStatus: 'available', isFollowing: false };
  expect((await getProfile(blocker, blocked)).relationship).toEqual(expectedRelationship);
  expect((await getProfile(blocked, blocker)).relationship).toEqual(expectedRelationship);
});

it('leaves no connection when a block and an acceptance are concurrent', async () => {
  const { sender, recipient } = await createPendingRequest();

  await Promise.all([recipient.put(`/connections/${sender.id}`), sender.put(`/blocks/${recipient.id}`)]);
  await sender.delete(`/blocks/${recipient.id}`);

  expect(await getConnectionStatus(sender, recipient)).toBe('available');
});

it('lists a block only for the blocker', async () => {
  const { blocker, blocked } = await createBlock();

  expect(await listItemIds(blocker, '/blocks')).toEqual([blocked.id]);
  expect(await listItemIds(blocked, '/blocks')).toEqual([]);
});

it('accepts a repeated block', async () => {
  const { blocker, blocked } = await createBlock();

  expect((await blocker.put(`/blocks/${blocked.id}`)).statusCode).toBe(204);
});

it('hides the blocked member from the blocker', async () => {
  const { blocker, blocked } = await createBlock();

  expect((await blocker.get(`/members/${blocked.id}`)).statusCode).toBe(404);
});

it('ignores an unblock by the blocked member', async () => {
  const { blocker, blocked } = await createBlock();

  await blocked.delete(`/blocks/${blocker.id}`);

  expect((await blocked.get(`/members/${blocker.id}`)).statusCode).toBe(404);
});

it.each(['/follows', '/connection-requests/sent', '/blocks'])(
  'answers PUT %s alike for a blocker and a missing member',
  async (path) => {
    const { blocker, blocked } = await createBlock();

    const blockerResponse = await blocked.put(`${path}/${blocker.id}`);
    const missingResponse = await blocked.put(`${path}/${randomUUID()}`);

    expect(blockerResponse.statusCode).toBe(404);
    expect(blockerResponse.body).toBe(missingResponse.body);
  },
);
