import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { posts } from '../../../src/db/schema/posts.js';
import { createJudgment } from '../../support/judgments.js';
import { createMember, insertConnection, type TestMember } from '../../support/members.js';
import { buildOutgoingMessage, createConnectedMembers, createMessage, listMessages } from '../../support/messages.js';
import { publishPost } from '../../support/posts.js';
import { connectSocket, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { signedOutClient } from '../../support/client.js';
import { createUpload, downloadUpload, listBlobKeys, SAMPLE_PDF, sendUpload } from '../../support/uploads.js';

setUpTestApp();

describe('a file', () => {
  async function sendFile(name?: string) {
    const { sender, recipient } = await createConnectedMembers();
    const { uploadId } = (await sendUpload(sender, { name })).json();
    return { sender, recipient, uploadId, message: await createMessage(sender, recipient, { text: '', uploadId }) };
  }

  it.each(['order 1.pdf', 'order%201.pdf', '50% share #2.pdf', 'आदेश.pdf'])(
    'reaches the recipient unchanged as %s',
    async (name) => {
      const { sender, recipient, uploadId } = await sendFile(name);

      expect(await listMessages(recipient, sender)).toMatchObject([{ kind: 'file', attachment: { uploadId, name } }]);
      expect((await downloadUpload(recipient, uploadId)).rawPayload).toEqual(SAMPLE_PDF);
    },
  );

  it('gives 404 to a third member and 401 to a signed-out client', async () => {
    const { uploadId } = await sendFile();

    expect((await downloadUpload(await createMember(), uploadId)).statusCode).toBe(404);
    expect((await signedOutClient.get(`/uploads/${uploadId}/content`)).statusCode).toBe(401);
  });

  it('is freed when its message is deleted', async () => {
    const { sender, uploadId, message } = await sendFile();

    await sender.delete(`/messages/${message.id}`);

    expect(await listBlobKeys()).not.toContain(uploadId);
  });

  it('cannot be sent by a member who does not own it', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const { uploadId } = await createUpload(await createMember());

    const response = await sender.post('/messages', buildOutgoingMessage(recipient, { uploadId }));

    expect(response.statusCode).toBe(404);
  });
});

describe('a connections-only post', () => {
  async function publishPrivatePost(...viewers: TestMember[]) {
    const author = await createMember({ name: 'Sana Idris' });
    await Promise.all(viewers.map((viewer) => insertConnection(author, viewer)));
    return (await publishPost(author, { text: 'A private note', visibility: 'connections' })).id;
  }

  it('is shown to a recipient who may see it', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const postId = await publishPrivatePost(sender, recipient);

    await createMessage(sender, recipient, { postId });

    const expectedPost = { id: postId, authorName: 'Sana Idris', excerpt: 'A private note' };
    expect(await listMessages(recipient, sender)).toMatchObject([{ kind: 'post', post: expectedPost }]);
  });

  it('is absent from the event and the history of a recipient who may not', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const event = waitForEvent(await connectSocket(recipient.accessToken), 'message:new');

    await createMessage(sender, recipient, { postId: await publishPrivatePost(sender) });

    expect(await event).toMatchObject({ kind: 'post', post: null });
    expect(await listMessages(recipient, sender)).toEqual([await event]);
  });

  it('cannot be shared by a sender who may not see it', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const postId = await publishPrivatePost(recipient);

    const response = await sender.post('/messages', buildOutgoingMessage(recipient, { postId }));

    expect(response.statusCode).toBe(404);
  });

  it('does not fail a retry once it is deleted', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const postId = await publishPrivatePost(sender);
    const { id, clientId } = await createMessage(sender, recipient, { postId });
    await testApp.db.delete(posts).where(eq(posts.id, postId));

    expect(await createMessage(sender, recipient, { clientId, postId })).toMatchObject({ id, post: null });
  });
});

describe('a paragraph of a Pro judgment', () => {
  const createLockedParagraph = async () => (await createJudgment({ isFree: false })).paragraphs[1];

  it('has its text for the Pro sender only, in events and in the history', async () => {
    const { sender, recipient } = await createConnectedMembers({ plan: 'pro' });
    const paragraph = await createLockedParagraph();
    const event = waitForEvent(await connectSocket(recipient.accessToken), 'message:new');

    const message = await createMessage(sender, recipient, { quotedParagraphId: paragraph.id });

    expect(message.quote.text).toBe(paragraph.text);
    expect(await event).toMatchObject({ quote: { paragraphId: paragraph.id, text: null } });
    expect(await listMessages(recipient, sender)).toEqual([await event]);
  });

  it('cannot be quoted by a free member', async () => {
    const { sender, recipient } = await createConnectedMembers();
    const { id: quotedParagraphId } = await createLockedParagraph();

    const response = await sender.post('/messages', buildOutgoingMessage(recipient, { quotedParagraphId }));

    expect(response.statusCode).toBe(404);
  });
});
