import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hashToken } from '../modules/auth/sessions.js';
import { ApiError } from '../utils/errors.js';

const COUNTER_OPTIONS = { timeWindow: 60_000, cache: 50_000 };

type RequestCounter = ReturnType<FastifyInstance['createRateLimit']>;

async function enforceLimit(countRequest: RequestCounter, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const result = await countRequest(request);
  if (!result.isAllowed && result.isExceeded) {
    reply.header('retry-after', result.ttlInSeconds);
    throw new ApiError(429, 'rate_limited', `More than ${result.max} requests a minute`);
  }
}

/**
 * Signed-in requests count per member, so members who share one IP address do not limit each other.
 * Call this before `registerAuthentication`, so that a token past its limit costs no query.
 */
export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  const { memberRequestsPerMinute, addressRequestsPerMinute } = app.context.settings;
  await app.register(rateLimit, {
    ...COUNTER_OPTIONS,
    keyGenerator: (request) => request.userId || request.ip,
    max: (request) => (request.userId ? memberRequestsPerMinute : addressRequestsPerMinute),
  });

  const countUnknownRoute = app.createRateLimit({ ...COUNTER_OPTIONS, max: addressRequestsPerMinute });
  // Per token, because a limit per address would withhold the 401 that makes other members' apps refresh their tokens.
  const countToken = app.createRateLimit({
    ...COUNTER_OPTIONS,
    keyGenerator: (request) => hashToken(request.headers.authorization ?? ''),
    max: memberRequestsPerMinute,
  });
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404) {
      await enforceLimit(countUnknownRoute, request, reply);
    } else if (request.headers.authorization) {
      await enforceLimit(countToken, request, reply);
    }
  });
}
