import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { moderationActions } from '../../../src/db/schema/moderation.js';
import { signIn, signUp } from '../../support/auth.js';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage } from '../../support/messages.js';
import { publishPost } from '../../support/posts.js';
import { connectSocket, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

let staff;

beforeAll(async () => {
  staff = await createMember({ isStaff: true });
});

const applyAction = (memberId, action, reason = 'Impersonation') =>
  staff.post('/review/member-actions', { memberId, action, reason });

it('refuses sign-in to a suspended member', async () => {
  const { userId, email } = await signUp();

  await applyAction(userId, 'suspend');

  expect((await signIn(email)).json().code).toBe('account_suspended');
});

it("hides a member's post from suspension until restoration", async () => {
  const member = await createMember();
  const post = await publishPost(member);

  await applyAction(member.id, 'suspend');
  const whileSuspended = await staff.get(`/posts/${post.id}`);
  await applyAction(member.id, 'restore');
  const afterRestoration = await staff.get(`/posts/${post.id}`);

  expect([whileSuspended.statusCode, afterRestoration.statusCode]).toEqual([404, 200]);
});

it('notifies the open socket of a member who shares a thread with a suspended member', async () => {
  const { sender, recipient } = await createConnectedMembers();
  await createMessage(sender, recipient);
  const event = waitForEvent(await connectSocket(recipient.accessToken), 'relationship:changed');

  await applyAction(sender.id, 'suspend');

  expect(await event).toEqual({ memberId: sender.id });
});

it('lists a suspended member with the reason', async () => {
  const member = await createMember();

  await applyAction(member.id, 'suspend');

  expect((await staff.get('/review/suspensions')).json().items[0]).toMatchObject({
    id: member.id,
    reason: 'Impersonation',
  });
});

it('revokes a badge', async () => {
  const member = await createMember({ isVerified: true });

  await applyAction(member.id, 'revoke_badge');

  expect((await member.get('/account')).json().isVerified).toBe(false);
});

it('records who acted and why', async () => {
  const member = await createMember();

  await applyAction(member.id, 'suspend');

  expect(
    await testApp.db.select().from(moderationActions).where(eq(moderationActions.memberId, member.id)),
  ).toMatchObject([{ staffId: staff.id, action: 'suspend', reason: 'Impersonation' }]);
});

it('refuses an action without a reason', async () => {
  expect((await applyAction((await createMember()).id, 'suspend', ' ')).statusCode).toBe(400);
});
