import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { connections } from '../../../src/db/schema/relationships.js';
import { createMember, insertBlock } from '../../support/members.js';
import {
  buildOutgoingMessage,
  createConnectedMembers,
  createMessage,
  getUnreadCount,
  listMessages,
} from '../../support/messages.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

it('returns the message as both members later read it', async () => {
  const { sender, recipient } = await createConnectedMembers();

  const message = await createMessage(sender, recipient, { text: 'आदेश: see (2020) 99 SCC 101' });

  expect(await listMessages(sender, recipient)).toEqual([message]);
  expect(await listMessages(recipient, sender)).toEqual([message]);
});

it('stores a retried clientId once, and the same text under another clientId again', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const firstMessage = await createMessage(sender, recipient);

  const retriedMessage = await createMessage(sender, recipient, { clientId: firstMessage.clientId });
  const secondMessage = await createMessage(sender, recipient);

  expect(retriedMessage).toEqual(firstMessage);
  expect(await listMessages(recipient, sender)).toEqual([firstMessage, secondMessage]);
  expect(await getUnreadCount(recipient)).toBe(2);
});

it('spends one sequence on concurrent requests with one clientId', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const clientId = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => createMessage(sender, recipient, { clientId })));

  expect((await createMessage(sender, recipient)).sequence).toBe(2);
});

it('puts concurrent first messages from both members in one thread, without gaps', async () => {
  const { sender, recipient } = await createConnectedMembers();

  await Promise.all([1, 2, 3, 4].flatMap(() => [createMessage(sender, recipient), createMessage(recipient, sender)]));

  const messages = await listMessages(sender, recipient);
  expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(await listMessages(recipient, sender)).toEqual(messages);
});

it('keeps createdAt in sequence order when the server clock moves back', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const firstMessage = await createMessage(sender, recipient);
  testApp.clock.advanceTime(-600_000);

  const secondMessage = await createMessage(recipient, sender);

  expect(secondMessage.createdAt).toBe(firstMessage.createdAt);
});

it('refuses an unconnected member, the sender and an unknown id alike', async () => {
  const [sender, unconnectedMember] = await Promise.all([createMember(), createMember()]);

  for (const recipient of [unconnectedMember, sender, { id: randomUUID() }]) {
    const response = await sender.post('/messages', buildOutgoingMessage(recipient));
    expect([response.statusCode, response.json().code]).toEqual([403, 'not_connected']);
  }
});

it('refuses a member whom the recipient blocks', async () => {
  const { sender, recipient } = await createConnectedMembers();
  await insertBlock(recipient, sender);

  const response = await sender.post('/messages', buildOutgoingMessage(recipient));

  expect(response.json().code).toBe('not_connected');
});

it('acknowledges a retry after the connection is removed', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const message = await createMessage(sender, recipient);
  await testApp.db.delete(connections).where(eq(connections.userId, sender.id));

  expect(await createMessage(sender, recipient, { clientId: message.clientId })).toEqual(message);
});

it('does not recreate a deleted message on a retry', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const { id, clientId } = await createMessage(sender, recipient);
  await sender.delete(`/messages/${id}`);

  await createMessage(sender, recipient, { clientId });

  expect(await listMessages(recipient, sender)).toMatchObject([{ id, kind: 'deleted', text: '' }]);
});

it.each([
  ['blank text', { text: ' \n' }],
  ['4,001 characters', { text: 'a'.repeat(4001) }],
  ['a NUL character', { text: 'a\0b' }],
  ['two references', { uploadId: randomUUID(), postId: randomUUID() }],
  ['a malformed clientId', { clientId: 'c1' }],
])('refuses %s', async (_description, overrides) => {
  const { sender, recipient } = await createConnectedMembers();

  const response = await sender.post('/messages', buildOutgoingMessage(recipient, overrides));

  expect(response.json().code).toBe('validation_failed');
});
