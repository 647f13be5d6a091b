import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { connections } from '../../../src/db/schema/relationships.js';
import {
  createMember,
  insertBlock,
  insertConnection,
  markMemberDeleted,
  purgeMember,
  suspendMember,
} from '../../support/members.js';
import {
  createConnectedMembers,
  createMessage,
  getThread,
  getUnreadCount,
  listMessages,
} from '../../support/messages.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

describe('the thread list', () => {
  it('shows the last message and the unread count', async () => {
    const { sender, recipient } = await createConnectedMembers({ name: 'Rohan Kapadia' });
    await createMessage(recipient, sender);
    await createMessage(sender, recipient, { text: 'Court 4' });

    expect((await recipient.get('/threads')).json().items).toMatchObject([
      { id: sender.id, member: { name: 'Rohan Kapadia' }, unreadCount: 1, lastMessage: { excerpt: 'Court 4' } },
    ]);
  });

  it('pages by the latest message', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const otherRecipient = await createMember();
    await insertConnection(sender, otherRecipient);
    for (const member of [recipient, otherRecipient, recipient]) {
      testApp.clock.advanceTime(1000);
      await createMessage(sender, member);
    }

    const firstPage = (await sender.get('/threads', { limit: 1 })).json();
    const secondPage = (await sender.get('/threads', { limit: 1, cursor: firstPage.nextCursor })).json();

    expect(firstPage.items).toMatchObject([{ id: recipient.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: otherRecipient.id }], nextCursor: null });
  });
});

describe('a thread', () => {
  it('is open and empty for a new connection', async () => {
    const { sender, recipient } = await createConnectedMembers();

    expect(await getThread(sender, recipient)).toMatchObject({ status: 'open', lastMessage: null });
  });

  it('is read-only after the connection is removed', async () => {
    const { sender, recipient } = await createConnectedMembers();
    await createMessage(sender, recipient);

    await testApp.db.delete(connections).where(eq(connections.userId, recipient.id));

    expect(await getThread(recipient, sender)).toMatchObject({ status: 'disconnected', member: { id: sender.id } });
  });

  it('keeps its history but hides both profiles after a block', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const message = await createMessage(sender, recipient);

    await insertBlock(recipient, sender);

    expect(await getThread(recipient, sender)).toMatchObject({ status: 'unavailable', member: null });
    expect(await getThread(sender, recipient)).toMatchObject({ status: 'unavailable', member: null });
    expect(await listMessages(recipient, sender)).toEqual([message]);
  });

  it('gives 404 for a blocker who was never messaged', async () => {
    const [viewer, blocker] = await Promise.all([createMember(), createMember()]);
    await insertBlock(blocker, viewer);

    expect((await viewer.get(`/threads/${blocker.id}`)).statusCode).toBe(404);
  });

  it('hides the messages of a suspended member', async () => {
    const { sender, recipient } = await createConnectedMembers();
    await createMessage(sender, recipient);

    await suspendMember(sender);

    expect(await listMessages(recipient, sender)).toEqual([]);
  });
});

describe.each([
  ['is marked as deleted', markMemberDeleted],
  ['is purged', purgeMember],
])('when the sender of two unread messages %s', (_description, deleteAccount) => {
  async function setUpDeletedSender() {
    const { sender, recipient } = await createConnectedMembers();
    await createMessage(recipient, sender, { text: 'Own message' });
    await createMessage(sender, recipient);
    await createMessage(sender, recipient);
    await deleteAccount(sender);
    const [thread] = (await recipient.get('/threads')).json().items;
    return { recipient, thread };
  }

  it('the badge is 0', async () => {
    const { recipient } = await setUpDeletedSender();

    expect(await getUnreadCount(recipient)).toBe(0);
  });

  it('the thread is read-only and anonymous', async () => {
    const { recipient, thread } = await setUpDeletedSender();

    expect(await getThread(recipient, thread)).toMatchObject({
      status: 'deleted',
      member: null,
      unreadCount: 0,
      lastMessage: { excerpt: 'Own message' },
    });
  });

  it('the recipient keeps only their own messages', async () => {
    const { recipient, thread } = await setUpDeletedSender();

    expect(await listMessages(recipient, thread)).toMatchObject([{ text: 'Own message' }]);
  });
});

describe('the recipient list', () => {
  it.each([
    ['', ['Zoë Fernandes']],
    ['zoe f', ['Zoë Fernandes']],
    ['%', []],
  ])('for the query "%s" holds the connections %j', async (query, expectedNames) => {
    const { recipient: viewer } = await createConnectedMembers({ name: 'Zoë Fernandes' });
    await createMember({ name: 'Zoe Francis' });

    const { items } = (await viewer.get('/messages/recipients', { query })).json();

    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('omits a suspended connection', async () => {
    const { recipient: viewer } = await createConnectedMembers({ suspendedAt: new Date() });

    expect((await viewer.get('/messages/recipients')).json().items).toEqual([]);
  });
});
