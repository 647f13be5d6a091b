import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { tokenPairs } from '../../src/db/schema/auth.js';
import { subscriptions } from '../../src/db/schema/plans.js';
import { blocks, connections, follows } from '../../src/db/schema/relationships.js';
import { users } from '../../src/db/schema/users.js';
import { createSession, hashToken } from '../../src/modules/auth/sessions.js';
import { createClient } from './client.js';
import { testApp } from './test-app.js';

export type MemberOptions = Partial<typeof users.$inferInsert> & { plan?: 'free' | 'pro' };

export type TestMember = Awaited<ReturnType<typeof createMember>>;

/** An onboarded, signed-in member whose access token stays valid when a test moves the clock. */
export async function createMember({ plan, ...overrides }: MemberOptions = {}) {
  const { db, context, clock } = testApp;
  const now = clock.getNow();
  const [user] = await db
    .insert(users)
    .values({
      email: `${randomUUID()}@pilcrow.example`,
      passwordHash: '',
      name: 'Test Member',
      role: 'advocate',
      jurisdiction: 'Kerala, India',
      practiceAreas: ['Civil'],
      termsAcceptedAt: now,
      onboardedAt: now,
      createdAt: now,
      ...overrides,
    })
    .returning();
  if (plan) {
    await db.insert(subscriptions).values({ userId: user.id, plan });
  }
  const { accessToken, refreshToken } = await createSession(context, user.id);
  await db
    .update(tokenPairs)
    .set({ accessExpiresAt: new Date('2100-01-01') })
    .where(eq(tokenPairs.accessTokenHash, hashToken(accessToken)));
  return { id: user.id, email: user.email, name: user.name, accessToken, refreshToken, ...createClient(accessToken) };
}

export async function insertConnection(first: TestMember, second: TestMember) {
  const createdAt = testApp.clock.getNow();
  await testApp.db.insert(connections).values([
    { userId: first.id, peerId: second.id, createdAt },
    { userId: second.id, peerId: first.id, createdAt },
  ]);
}

export async function insertFollow(follower: TestMember, followee: TestMember) {
  await testApp.db
    .insert(follows)
    .values({ followerId: follower.id, followeeId: followee.id, createdAt: testApp.clock.getNow() });
}

export async function insertBlock(blocker: TestMember, blocked: TestMember) {
  await testApp.db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: testApp.clock.getNow() });
}

function updateMember({ id }: { id: string }, changes: Partial<typeof users.$inferInsert>) {
  return testApp.db.update(users).set(changes).where(eq(users.id, id));
}

export const suspendMember = (member: TestMember) => updateMember(member, { suspendedAt: testApp.clock.getNow() });

export const restoreMember = (member: TestMember) => updateMember(member, { suspendedAt: null });

/** The state between an account's deletion and its purge. */
export const markMemberDeleted = (member: TestMember) => updateMember(member, { deletedAt: testApp.clock.getNow() });

export const purgeMember = ({ id }: TestMember) => testApp.db.delete(users).where(eq(users.id, id));
