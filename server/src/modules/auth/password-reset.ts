import { randomInt } from 'node:crypto';
import { hash as hashSecret, verify as verifySecret } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { MailMessage } from '../../adapters/mailer.js';
import type { Context } from '../../context.js';
import { passwordResetCodes } from '../../db/schema/auth.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../utils/errors.js';
import { clearAttempts, recordAttempt } from './attempts.js';
import { findUserByEmail, signIn } from './credentials.js';
import type { ConfirmPasswordResetBody, Session } from './schemas.js';
import { revokeUserSessions } from './sessions.js';

const CODE_LENGTH = 8;
const CODE_MINUTES = 15;

function buildResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Pilcrow password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the Pilcrow app within ${CODE_MINUTES} minutes. It works once.`,
      'If you did not ask to reset your password, you can ignore this email.',
    ].join('\n\n'),
  };
}

export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await recordAttempt(context, 'reset_request', email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const resetCode = { codeHash: await hashSecret(code), expiresAt: addMinutes(context.clock.getNow(), CODE_MINUTES) };
  const user = await findUserByEmail(context.db, email);
  if (!user) {
    return;
  }
  await context.db
    .insert(passwordResetCodes)
    .values({ userId: user.id, ...resetCode })
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: resetCode });
  // Not awaited: the SMTP server's latency or failure would reveal that the address is registered.
  context.mailer
    .sendMail(buildResetMessage(email, code))
    .catch((error: unknown) => context.logger.error({ err: error }, 'Password reset email was not sent'));
}

/** Deletes the code and returns its member's id. Returns undefined for an incorrect, expired or used code. */
async function consumeResetCode({ db, clock }: Context, email: string, code: string): Promise<string | undefined> {
  const [resetCode] = await db
    .select({ userId: users.id, codeHash: passwordResetCodes.codeHash })
    .from(passwordResetCodes)
    .innerJoin(users, eq(users.id, passwordResetCodes.userId))
    .where(and(eq(users.email, email), isNull(users.deletedAt), gt(passwordResetCodes.expiresAt, clock.getNow())));
  if (!resetCode) {
    // Takes as long as the verification below.
    await hashSecret(code);
    return undefined;
  }
  if (!(await verifySecret(resetCode.codeHash, code))) {
    return undefined;
  }
  const [deletedCode] = await db
    .delete(passwordResetCodes)
    .where(and(eq(passwordResetCodes.userId, resetCode.userId), eq(passwordResetCodes.codeHash, resetCode.codeHash)))
    .returning();
  return deletedCode?.userId;
}

/** Sets the password, revokes every existing session and starts a new one. */
export async function confirmPasswordReset(
  context: Context,
  { email, code, newPassword }: ConfirmPasswordResetBody,
): Promise<Session> {
  await recordAttempt(context, 'reset_code', email);
  const userId = await consumeResetCode(context, email, code);
  if (!userId) {
    throw new ApiError(400, 'invalid_reset_code', 'code is incorrect, expired or already used');
  }
  await context.db
    .update(users)
    .set({ passwordHash: await hashSecret(newPassword) })
    .where(eq(users.id, userId));
  await revokeUserSessions(context, userId);
  await clearAttempts(context, 'password', email);
  return signIn(context, { email, password: newPassword });
}
