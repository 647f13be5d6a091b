import { hash, randomBytes } from 'node:crypto';
import { addDays, addMinutes } from 'date-fns';
import { and, eq, gt, inArray, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { definePreparedQuery, getOnlyRow, nowPlaceholder } from '../../db/queries.js';
import { sessions, tokenPairs } from '../../db/schema/auth.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../utils/errors.js';
import type { Session, Tokens } from './schemas.js';

const ACCESS_TOKEN_MINUTES = 15;
const REFRESH_TOKEN_DAYS = 90;

export interface AuthenticatedSession {
  sessionId: string;
  userId: string;
  isOnboarded: boolean;
  isStaff: boolean;
  accessExpiresAt: Date;
}

const generateToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

async function issueTokens(executor: Executor, now: Date, sessionId: string, parentId: string | null): Promise<Tokens> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await executor.insert(tokenPairs).values({
    sessionId,
    parentId,
    accessTokenHash: hashToken(tokens.accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: addDays(now, REFRESH_TOKEN_DAYS),
  });
  return tokens;
}

export function createSession({ db, clock }: Pick<Context, 'db' | 'clock'>, userId: string): Promise<Session> {
  const now = clock.getNow();
  return db.transaction(async (transaction) => {
    const session = await transaction.insert(sessions).values({ userId, createdAt: now }).returning().then(getOnlyRow);
    return { userId, ...(await issueTokens(transaction, now, session.id, null)) };
  });
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      isOnboarded: sql<boolean>`${users.onboardedAt} is not null`,
      isStaff: users.isStaff,
      accessExpiresAt: tokenPairs.accessExpiresAt,
    })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(tokenPairs.accessTokenHash, sql.placeholder('accessTokenHash')),
        gt(tokenPairs.accessExpiresAt, nowPlaceholder),
        isNull(users.deletedAt),
        isNull(users.suspendedAt),
      ),
    )
    .prepare('get_session'),
);

export async function authenticateAccessToken(
  { db, clock }: Context,
  accessToken: string | undefined,
): Promise<AuthenticatedSession> {
  const [session] = accessToken
    ? await getSessionQuery(db).execute({ accessTokenHash: hashToken(accessToken), now: clock.getNow() })
    : [];
  if (!session) {
    throw new ApiError(401, 'unauthorized', 'The access token is missing, expired or revoked');
  }
  return session;
}

async function revokeSessions({ db, realtime }: Context, condition: SQL | undefined): Promise<void> {
  const revokedSessions = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  for (const session of revokedSessions) {
    realtime.disconnectSession(session.id);
  }
}

export function revokeUserSessions(context: Context, userId: string, exceptSessionId?: string): Promise<void> {
  return revokeSessions(
    context,
    and(eq(sessions.userId, userId), exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined),
  );
}

export function revokeSessionByRefreshToken(context: Context, refreshToken: string): Promise<void> {
  return revokeSessions(context, buildRefreshTokenCondition(context.db, refreshToken));
}

function buildRefreshTokenCondition(executor: Executor, refreshToken: string): SQL {
  return inArray(
    sessions.id,
    executor
      .select({ id: tokenPairs.sessionId })
      .from(tokenPairs)
      .where(eq(tokenPairs.refreshTokenHash, hashToken(refreshToken))),
  );
}

/**
 * A refresh token stays valid until one of its successors is used, so a lost response can be
 * retried. Using it after that indicates theft and revokes the session.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const now = context.clock.getNow();
  const tokens = await context.db.transaction(async (transaction) => {
    await transaction
      .select()
      .from(sessions)
      .where(buildRefreshTokenCondition(transaction, refreshToken))
      .for('update');
    const [pair] = await transaction
      .select()
      .from(tokenPairs)
      .where(eq(tokenPairs.refreshTokenHash, hashToken(refreshToken)));
    if (!pair || pair.isSuperseded || pair.refreshExpiresAt <= now) {
      return null;
    }
    await transaction
      .update(tokenPairs)
      .set({ isSuperseded: true })
      .where(
        and(
          eq(tokenPairs.sessionId, pair.sessionId),
          not(tokenPairs.isSuperseded),
          ne(tokenPairs.id, pair.id),
          sql`${tokenPairs.parentId} is distinct from ${pair.id}`,
        ),
      );
    return issueTokens(transaction, now, pair.sessionId, pair.id);
  });
  if (!tokens) {
    await revokeSessionByRefreshToken(context, refreshToken);
    throw new ApiError(401, 'invalid_refresh_token', 'refreshToken is unknown, expired or superseded');
  }
  return tokens;
}
