import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { OutgoingMessage } from '../../src/modules/messages/schemas.js';
import { createMember, insertConnection, type MemberOptions, type TestMember } from './members.js';

export async function createConnectedMembers(senderOptions?: MemberOptions) {
  const [sender, recipient] = await Promise.all([createMember(senderOptions), createMember()]);
  await insertConnection(sender, recipient);
  return { sender, recipient };
}

export function buildOutgoingMessage(recipient: { id: string }, overrides: Partial<OutgoingMessage> = {}) {
  return { clientId: randomUUID(), recipientId: recipient.id, text: 'Listed at 2 today.', ...overrides };
}

/** Sends over HTTP and returns the message. */
export async function createMessage(sender: TestMember, recipient: TestMember, overrides?: Partial<OutgoingMessage>) {
  const response = await sender.post('/messages', buildOutgoingMessage(recipient, overrides));
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

/** Oldest first. */
export async function listMessages(viewer: TestMember, peer: { id: string }) {
  return (await viewer.get(`/threads/${peer.id}/messages`, { limit: 50 })).json().items.reverse();
}

export const getThread = async (viewer: TestMember, peer: { id: string }) =>
  (await viewer.get(`/threads/${peer.id}`)).json();

export const getUnreadCount = async (viewer: TestMember) =>
  (await viewer.get('/messages/unread-count')).json().unreadCount;
