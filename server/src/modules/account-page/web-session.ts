import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context.js';
import { sessions } from '../../db/schema/auth.js';
import { ApiError } from '../../utils/errors.js';
import { signIn } from '../auth/credentials.js';
import type { SignInBody } from '../auth/schemas.js';
import { authenticateAccessToken, type AuthenticatedSession } from '../auth/sessions.js';

/** A browser accepts a `__Host-` cookie only from this exact host over HTTPS, so the cookies need no signature. */
function getCookieName({ settings }: Context, name: 'session' | 'csrf'): string {
  return `${settings.requiresHttps ? '__Host-' : ''}pilcrow-${name}`;
}

export async function registerWebSession(app: FastifyInstance): Promise<void> {
  const cookieOptions = {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: app.context.settings.requiresHttps,
  } as const;
  await app.register(cookie, { parseOptions: cookieOptions });
  await app.register(csrfProtection, { cookieKey: getCookieName(app.context, 'csrf'), cookieOpts: cookieOptions });
}

/** The cookie holds an ordinary access token, so a web session lasts 15 minutes and every revocation ends it. */
export async function startWebSession(context: Context, reply: FastifyReply, credentials: SignInBody): Promise<void> {
  const { accessToken } = await signIn(context, credentials);
  reply.setCookie(getCookieName(context, 'session'), accessToken);
}

export async function findWebSession(
  context: Context,
  request: FastifyRequest,
): Promise<AuthenticatedSession | undefined> {
  try {
    return await authenticateAccessToken(context, request.cookies[getCookieName(context, 'session')]);
  } catch (error) {
    if (error instanceof ApiError) {
      return undefined;
    }
    throw error;
  }
}

export async function endWebSession(context: Context, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const session = await findWebSession(context, request);
  if (session) {
    await context.db.delete(sessions).where(eq(sessions.id, session.sessionId));
  }
  reply.clearCookie(getCookieName(context, 'session'));
}
