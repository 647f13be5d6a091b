import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

/** Signed-in requests count per member, so members who share one IP address do not limit each other. */
export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  const { memberRequestsPerMinute, addressRequestsPerMinute } = app.context.settings;
  await app.register(rateLimit, {
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: (request) => request.userId || request.ip,
    max: (request) => (request.userId ? memberRequestsPerMinute : addressRequestsPerMinute),
  });
}
