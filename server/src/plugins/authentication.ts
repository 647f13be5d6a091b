import type { FastifyInstance } from 'fastify';
import { authenticateAccessToken } from '../modules/auth/sessions.js';
import { ApiError } from '../utils/errors.js';

/** Enforces each route's `config.access`. A route without one needs an onboarded member. */
export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');

  app.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = await authenticateAccessToken(app.context, accessToken);
    if (access !== 'account' && !session.isOnboarded) {
      throw new ApiError(403, 'onboarding_required', 'The member has not completed onboarding');
    }
    if (access === 'staff' && !session.isStaff) {
      throw new ApiError(403, 'forbidden', 'The staff role is required');
    }
    request.userId = session.userId;
    request.sessionId = session.sessionId;
  });
}
