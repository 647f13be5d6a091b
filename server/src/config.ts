import { z } from 'zod';
import { timeZoneSchema } from './utils/schemas.js';

/** The settings that feature modules read. */
export interface Settings {
  contactEmail: string;
  /** Replaces the built-in account page as the target of "Manage plan". */
  managePlanUrl?: string;
  leaderboardTimeZone: string;
  requiresHttps: boolean;
  memberRequestsPerMinute: number;
  addressRequestsPerMinute: number;
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected postgres://user:password@host:port/database' }),
});

const productionEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    CONTACT_EMAIL: z.email(),
    BLOB_DIRECTORY: z.string().min(1),
    MANAGE_PLAN_URL: z.url({ protocol: /^https$/ }).optional(),
    LEADERBOARD_TIME_ZONE: timeZoneSchema.default('Asia/Kolkata'),
    MEMBER_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    ADDRESS_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  })
  .refine((environment) => Boolean(environment.TLS_CERTIFICATE_FILE) === Boolean(environment.TLS_KEY_FILE), {
    error: 'Set TLS_CERTIFICATE_FILE and TLS_KEY_FILE together',
  })
  .refine((environment) => Boolean(environment.TLS_KEY_FILE) || Boolean(environment.TRUSTED_PROXIES), {
    error:
      'TLS is required: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that terminates TLS',
  });

export type Config = z.output<typeof productionEnvironmentSchema>;

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(productionEnvironmentSchema, environment);
}
