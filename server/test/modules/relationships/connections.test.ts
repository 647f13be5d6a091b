import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { listItemIds } from '../../support/lists.js';
import { createMember } from '../../support/members.js';
import { createConnectedMembers } from '../../support/messages.js';
import { getBadgeCounts, listNotificationKinds } from '../../support/notifications.js';
import {
  createPendingRequest,
  getConnectionStatus,
  getProfile,
  sendConnectionRequest,
} from '../../support/relationships.js';
import { connectSocket, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

describe('sending a request', () => {
  it('lists the request for both members', async () => {
    const { sender, recipient } = await createPendingRequest();

    expect(await listItemIds(sender, '/connection-requests/sent')).toEqual([recipient.id]);
    expect(await listItemIds(recipient, '/connection-requests/received')).toEqual([sender.id]);
  });

  it('treats a repeated request as the same request', async () => {
    const { sender, recipient } = await createPendingRequest();

    const response = await sendConnectionRequest(sender, recipient);

    expect(response.json().connectionStatus).toBe('sent');
    expect(await getBadgeCounts(recipient)).toEqual({ receivedRequestCount: 1, unreadNotificationCount: 1 });
  });

  it('keeps one request when two members request each other at once', async () => {
    const [first, second] = await Promise.all([createMember(), createMember()]);

    const responses = await Promise.all([sendConnectionRequest(first, second), sendConnectionRequest(second, first)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    expect([await getConnectionStatus(first, second), await getConnectionStatus(second, first)].sort()).toEqual([
      'received',
      'sent',
    ]);
  });

  it('refuses a request to a connection', async () => {
    const { sender, recipient } = await createConnectedMembers();

    expect((await sendConnectionRequest(sender, recipient)).json().code).toBe('already_connected');
  });

  it('refuses a request to oneself', async () => {
    const member = await createMember();

    expect((await sendConnectionRequest(member, member)).statusCode).toBe(400);
  });

  it.each([
    ['everyone', false, 200],
    ['verified', false, 403],
    ['verified', true, 200],
    ['nobody', true, 403],
  ] as const)(
    'with requestPolicy %s and sender isVerified %s answers %i',
    async (requestPolicy, isVerified, expectedStatus) => {
      const response = await sendConnectionRequest(
        await createMember({ isVerified }),
        await createMember({ requestPolicy }),
      );

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});

describe('accepting a request', () => {
  it('connects both members', async () => {
    const { sender, recipient } = await createPendingRequest();

    await recipient.put(`/connections/${sender.id}`);

    expect(await listItemIds(sender, `/members/${sender.id}/connections`)).toEqual([recipient.id]);
    expect(await listItemIds(recipient, `/members/${recipient.id}/connections`)).toEqual([sender.id]);
  });

  it('notifies the sender once when it is repeated concurrently', async () => {
    const { sender, recipient } = await createPendingRequest();

    await Promise.all([recipient.put(`/connections/${sender.id}`), recipient.put(`/connections/${sender.id}`)]);

    expect(await listNotificationKinds(sender)).toEqual(['connection_accepted']);
  });

  it('emits relationship:changed to the sender', async () => {
    const { sender, recipient } = await createPendingRequest();
    const event = waitForEvent(await connectSocket(sender.accessToken), 'relationship:changed');

    await recipient.put(`/connections/${sender.id}`);

    expect(await event).toEqual({ memberId: recipient.id });
  });

  it('is refused to the sender', async () => {
    const { sender, recipient } = await createPendingRequest();

    expect((await sender.put(`/connections/${recipient.id}`)).statusCode).toBe(404);
  });

  it('is refused after a withdrawal', async () => {
    const { sender, recipient } = await createPendingRequest();
    await sender.delete(`/connection-requests/sent/${recipient.id}`);

    expect((await recipient.put(`/connections/${sender.id}`)).statusCode).toBe(404);
  });
});

describe('after a decline', () => {
  async function createDeclinedRequest() {
    testApp.clock.setTime('2027-03-01T10:00:00Z');
    const { sender, recipient } = await createPendingRequest();
    await recipient.delete(`/connection-requests/received/${sender.id}`);
    return { sender, recipient };
  }

  it.each([
    [30 * millisecondsInDay - 1, 409],
    [30 * millisecondsInDay, 200],
  ])('a new request %i ms later answers %i', async (elapsedMs, expectedStatus) => {
    const { sender, recipient } = await createDeclinedRequest();

    testApp.clock.advanceTime(elapsedMs);

    expect((await sendConnectionRequest(sender, recipient)).statusCode).toBe(expectedStatus);
  });

  it('the profile states when the cooldown expires', async () => {
    const { sender, recipient } = await createDeclinedRequest();

    expect((await getProfile(sender, recipient)).requestCooldownExpiresAt).toBe('2027-03-31T10:00:00.000Z');
  });

  it('the member who declined may send a request', async () => {
    const { sender, recipient } = await createDeclinedRequest();

    expect((await sendConnectionRequest(recipient, sender)).statusCode).toBe(200);
  });

  it('blocking and unblocking keeps the cooldown', async () => {
    const { sender, recipient } = await createDeclinedRequest();
    await sender.put(`/blocks/${recipient.id}`);
    await sender.delete(`/blocks/${recipient.id}`);

    expect((await sendConnectionRequest(sender, recipient)).json().code).toBe('connection_request_cooldown');
  });
});

it('clears the badges of the recipient on a withdrawal', async () => {
  const { sender, recipient } = await createPendingRequest();

  await sender.delete(`/connection-requests/sent/${recipient.id}`);

  expect(await getBadgeCounts(recipient)).toEqual({ receivedRequestCount: 0, unreadNotificationCount: 0 });
});

it('removes a connection for both members', async () => {
  const { sender, recipient } = await createConnectedMembers();

  await sender.delete(`/connections/${recipient.id}`);

  expect(await getConnectionStatus(sender, recipient)).toBe('available');
  expect(await getConnectionStatus(recipient, sender)).toBe('available');
});
