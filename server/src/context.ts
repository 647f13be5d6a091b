import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { BlobStore } from './adapters/blob-store.js';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mailer.js';
import type { Realtime } from './adapters/realtime.js';
import type { Settings } from './config.js';
import type { Database } from './db/client.js';

/** The first argument of every service function. */
export interface Context {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  blobStore: BlobStore;
  realtime: Realtime;
  settings: Settings;
  logger: FastifyBaseLogger;
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

/**
 * Who may call a route. `account` admits a signed-in member who has not finished onboarding;
 * the default, `member`, does not.
 */
export type AccessLevel = 'public' | 'account' | 'member' | 'staff';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    /** An empty string on public routes. */
    userId: string;
    sessionId: string;
  }
}
