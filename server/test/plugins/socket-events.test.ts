import { describe, expect, it } from 'vitest';
import { createMember, insertBlock } from '../support/members.js';
import {
  buildOutgoingMessage,
  createConnectedMembers,
  createMessage,
  getThread,
  getUnreadCount,
  listMessages,
} from '../support/messages.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { setUpTestApp } from '../support/test-app.js';

setUpTestApp();

async function connectMembers() {
  const { sender, recipient } = await createConnectedMembers();
  const senderSocket = await connectSocket(sender.accessToken);
  return { sender, recipient, senderSocket, recipientSocket: await connectSocket(recipient.accessToken) };
}

describe('message:send', () => {
  it('acknowledges with the committed message', async () => {
    const { sender, recipient, senderSocket } = await connectMembers();

    const { message } = await senderSocket.emitWithAck('message:send', buildOutgoingMessage(recipient));

    expect(await listMessages(recipient, sender)).toEqual([message]);
  });

  it("reaches the recipient and the sender's other device", async () => {
    const { sender, recipient, senderSocket, recipientSocket } = await connectMembers();
    const sockets = [recipientSocket, await connectSocket(sender.accessToken)];
    const events = Promise.all(sockets.map((socket) => waitForEvent(socket, 'message:new')));

    const { message } = await senderSocket.emitWithAck('message:send', buildOutgoingMessage(recipient));

    expect(await events).toEqual([message, message]);
  });

  it('acknowledges a refusal with its status and code', async () => {
    const { senderSocket } = await connectMembers();

    const { error } = await senderSocket.emitWithAck('message:send', buildOutgoingMessage(await createMember()));

    expect(error).toMatchObject({ status: 403, code: 'not_connected' });
  });
});

it('emits message:deleted with the tombstone', async () => {
  const { sender, recipient, recipientSocket } = await connectMembers();
  const message = await createMessage(sender, recipient);
  const event = waitForEvent(recipientSocket, 'message:deleted');

  await sender.delete(`/messages/${message.id}`);

  expect([await event]).toEqual(await listMessages(recipient, sender));
});

it('relays typing from a connection only', async () => {
  const { sender, recipient, senderSocket, recipientSocket } = await connectMembers();
  const strangerSocket = await connectSocket((await createMember()).accessToken);
  const events = recordEvents(recipientSocket, 'typing');

  await strangerSocket.emitWithAck('typing', { memberId: recipient.id });
  senderSocket.emit('typing', { memberId: recipient.id });

  await expect.poll(() => events).toEqual([{ memberId: sender.id }]);
});

describe('read', () => {
  it("reaches the sender and the reader's other device", async () => {
    const { sender, recipient, senderSocket, recipientSocket } = await connectMembers();
    const { sequence } = await createMessage(sender, recipient);
    const sockets = [senderSocket, await connectSocket(recipient.accessToken)];
    const events = Promise.all(sockets.map((socket) => waitForEvent(socket, 'read')));

    recipientSocket.emit('read', { memberId: sender.id, sequence });

    const expectedReceipt = { readerId: recipient.id, senderId: sender.id, sequence };
    expect(await events).toEqual([expectedReceipt, expectedReceipt]);
  });

  it('never moves the read position back', async () => {
    const { sender, recipient, recipientSocket } = await connectMembers();
    await Promise.all([1, 2, 3].map(() => createMessage(sender, recipient)));

    await recipientSocket.emitWithAck('read', { memberId: sender.id, sequence: 2 });
    await recipientSocket.emitWithAck('read', { memberId: sender.id, sequence: 1 });

    expect(await getUnreadCount(recipient)).toBe(1);
    expect((await getThread(sender, recipient)).peerReadSequence).toBe(2);
  });

  it('cannot cover a future message', async () => {
    const { sender, recipient, recipientSocket } = await connectMembers();
    await createMessage(sender, recipient);
    await recipientSocket.emitWithAck('read', { memberId: sender.id, sequence: 1000 });

    await createMessage(sender, recipient);

    expect(await getUnreadCount(recipient)).toBe(1);
  });

  it('is not shown to a blocked sender', async () => {
    const { sender, recipient, recipientSocket } = await connectMembers();
    const { sequence } = await createMessage(sender, recipient);
    await insertBlock(recipient, sender);

    await recipientSocket.emitWithAck('read', { memberId: sender.id, sequence });

    expect((await getThread(sender, recipient)).peerReadSequence).toBe(0);
  });
});

it.each(['message:send', 'typing', 'read'])('refuses malformed %s payloads', async (event) => {
  const socket = await connectSocket((await createMember()).accessToken);

  for (const eventArguments of [[], [null], ['text'], [{ memberId: 1 }], [Buffer.from('bytes'), 'extra']]) {
    expect((await socket.emitWithAck(event, ...eventArguments)).error.code).toBe('validation_failed');
  }
});
