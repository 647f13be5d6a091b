import { expect, it } from 'vitest';
import { removeMessage } from '../../../src/modules/messages/deletion.js';
import { encodeCursor } from '../../../src/utils/pagination.js';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage, getUnreadCount, listMessages } from '../../support/messages.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const getTexts = (page) => page.items.map(({ text }) => text);

async function createThread(messageCount: number) {
  const { sender, recipient } = await createConnectedMembers();
  const messages = [];
  for (let index = 1; index <= messageCount; index++) {
    messages.push(await createMessage(sender, recipient, { text: `m${index}` }));
  }
  const getPage = async (resource: 'messages' | 'changes', query: object) =>
    (await recipient.get(`/threads/${sender.id}/${resource}`, query)).json();
  return { sender, recipient, messages, getPage };
}

it('pages backwards without repeating a message when another arrives', async () => {
  const { sender, recipient, getPage } = await createThread(3);
  const firstPage = await getPage('messages', { limit: 2 });
  await createMessage(sender, recipient);

  const secondPage = await getPage('messages', { limit: 2, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage].map(getTexts)).toEqual([['m3', 'm2'], ['m1']]);
});

it('pages through the messages after a revision, in order', async () => {
  const { getPage } = await createThread(4);

  const firstPage = await getPage('changes', { afterRevision: 1, limit: 2 });
  const secondPage = await getPage('changes', { afterRevision: 1, limit: 2, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage].map(getTexts)).toEqual([['m2', 'm3'], ['m4']]);
});

it('reports the deletion of an earlier message as one change, however often it is requested', async () => {
  const { sender, messages, getPage } = await createThread(2);

  await Promise.all([1, 2, 3].map(() => sender.delete(`/messages/${messages[0].id}`)));

  const { items } = await getPage('changes', { afterRevision: 2 });
  expect(items).toMatchObject([{ id: messages[0].id, kind: 'deleted', text: '', sequence: 1, revision: 3 }]);
});

it('does not count a removed message as unread', async () => {
  const { recipient, messages } = await createThread(2);

  await removeMessage(testApp.context, messages[0].id);

  expect(await getUnreadCount(recipient)).toBe(1);
});

it('lets only the sender delete a message', async () => {
  const { recipient, messages } = await createThread(1);

  expect((await recipient.delete(`/messages/${messages[0].id}`)).statusCode).toBe(404);
});

it('shows a third member nothing of the thread', async () => {
  const { sender } = await createThread(1);

  expect(await listMessages(await createMember(), sender)).toEqual([]);
});

it('refuses a cursor outside the integer range', async () => {
  const { getPage } = await createThread(1);

  expect((await getPage('messages', { cursor: encodeCursor(2 ** 31) })).code).toBe('invalid_cursor');
});
