import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { developmentSettings } from '../../dev/settings.js';
import { sessions } from '../../src/db/schema/auth.js';
import { authenticateAccessToken } from '../../src/modules/auth/sessions.js';
import { createMember } from '../support/members.js';
import { buildOutgoingMessage, createConnectedMembers } from '../support/messages.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

const EVENTS_PER_MINUTE = 5;

setUpTestApp({ settings: { ...developmentSettings, memberRequestsPerMinute: EVENTS_PER_MINUTE } });

it('refuses a handshake with an unknown access token', async () => {
  await expect(connectSocket('unknown')).rejects.toThrow('unauthorized');
});

it('limits the handshakes of an invalid access token', async () => {
  testApp.clock.setTime(new Date());
  await Promise.allSettled(Array.from({ length: EVENTS_PER_MINUTE }, () => connectSocket('revoked')));

  await expect(connectSocket('revoked')).rejects.toThrow('rate_limited');
});

it('closes a socket when its access token expires', async () => {
  const { accessToken } = await createMember();
  const { accessExpiresAt } = await authenticateAccessToken(testApp.context, accessToken);
  testApp.clock.setTime(new Date(accessExpiresAt.getTime() - 200));

  const socket = await connectSocket(accessToken);

  await expect.poll(() => socket.connected).toBe(false);
});

it('closes a socket when its member signs out', async () => {
  const member = await createMember();
  const disconnection = waitForEvent(await connectSocket(member.accessToken), 'disconnect');

  await member.post('/auth/sign-out', { refreshToken: member.refreshToken });

  expect(await disconnection).toBe('io server disconnect');
});

it('refuses an event from a session whose revocation was never broadcast', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const socket = await connectSocket(sender.accessToken);
  await socket.emitWithAck('message:send', buildOutgoingMessage(recipient));
  await testApp.db.delete(sessions).where(eq(sessions.userId, sender.id));

  const { error } = await socket.emitWithAck('message:send', buildOutgoingMessage(recipient));

  expect(error.code).toBe('unauthorized');
});

it('closes a socket that sends more than the body limit', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const socket = await connectSocket(sender.accessToken);

  socket.emit('message:send', buildOutgoingMessage(recipient, { text: 'a'.repeat(100_001) }));

  await expect.poll(() => socket.connected).toBe(false);
});

describe('at the rate limit', () => {
  async function reachRateLimit() {
    testApp.clock.setTime(new Date());
    const member = await createMember();
    const socket = await connectSocket(member.accessToken);
    const emitEvent = () => socket.emitWithAck('typing', { memberId: member.id });
    await Promise.all(Array.from({ length: EVENTS_PER_MINUTE - 1 }, emitEvent));
    return { member, emitEvent };
  }

  it('refuses events until the next minute', async () => {
    const { emitEvent } = await reachRateLimit();

    expect((await emitEvent()).error).toMatchObject({ status: 429, code: 'rate_limited' });
    testApp.clock.advanceTime(60_000);
    expect(await emitEvent()).toEqual({});
  });

  it('refuses another socket of that member only', async () => {
    const { member } = await reachRateLimit();

    await expect(connectSocket(member.accessToken)).rejects.toThrow('rate_limited');
    expect((await connectSocket((await createMember()).accessToken)).connected).toBe(true);
  });
});
