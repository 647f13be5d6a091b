import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../utils/errors.js';
import { clearAttempts, recordAttempt } from './attempts.js';
import type { ChangePasswordBody, SignInBody, Session, SignUpBody } from './schemas.js';
import { createSession, revokeUserSessions } from './sessions.js';

type User = typeof users.$inferSelect;

export async function findUserByEmail(executor: Executor, email: string): Promise<User | undefined> {
  const [user] = await executor
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return user;
}

export async function signUp(context: Context, { email, password, timeZone }: SignUpBody): Promise<Session> {
  const now = context.clock.getNow();
  const [user] = await context.db
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password), timeZone, termsAcceptedAt: now, createdAt: now })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) {
    throw new ApiError(409, 'email_taken', 'email is already registered');
  }
  return createSession(context, user.id);
}

async function findUserByCredentials(context: Context, { email, password }: SignInBody): Promise<User | undefined> {
  await recordAttempt(context, 'password', email);
  const user = await findUserByEmail(context.db, email);
  if (!user) {
    // Hashing takes as long as verifying, so the response time does not reveal an unknown address.
    await hashPassword(password);
    return undefined;
  }
  if (!(await verifyPassword(user.passwordHash, password))) {
    return undefined;
  }
  await clearAttempts(context, 'password', email);
  return user;
}

export async function signIn(context: Context, credentials: SignInBody): Promise<Session> {
  const user = await findUserByCredentials(context, credentials);
  if (!user) {
    throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  }
  if (user.suspendedAt) {
    throw new ApiError(403, 'account_suspended', 'The account is suspended');
  }
  return createSession(context, user.id);
}

/** Revokes every session of the member except `sessionId`. */
export async function changePassword(
  context: Context,
  userId: string,
  sessionId: string,
  body: ChangePasswordBody,
): Promise<void> {
  const { email } = await context.db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
  if (!(await findUserByCredentials(context, { email, password: body.currentPassword }))) {
    throw new ApiError(403, 'incorrect_password', 'currentPassword is incorrect');
  }
  await context.db
    .update(users)
    .set({ passwordHash: await hashPassword(body.newPassword) })
    .where(eq(users.id, userId));
  await revokeUserSessions(context, userId, sessionId);
}
