import { z } from 'zod';
import type { S3Options } from './adapters/s3-blob-store.js';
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

const s3EnvironmentSchema = z
  .object({
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
    S3_REGION: z.string().min(1).default('us-east-1'),
    S3_BUCKET: z.string().regex(/^[a-z0-9][a-z0-9.-]{2,62}$/, 'Expected a bucket name'),
    S3_ACCESS_KEY_ID: z.string().min(1),
    S3_SECRET_ACCESS_KEY: z.string().min(1),
  })
  .transform((environment): S3Options => ({
    endpoint: environment.S3_ENDPOINT,
    region: environment.S3_REGION,
    bucket: environment.S3_BUCKET,
    accessKeyId: environment.S3_ACCESS_KEY_ID,
    secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
  }));

type BlobStoreConfig = { directory: string } | S3Options;

export type Config = z.output<typeof productionEnvironmentSchema> & { blobStore: BlobStoreConfig };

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

export function loadS3Options(environment: NodeJS.ProcessEnv): S3Options {
  return parseEnvironment(s3EnvironmentSchema, environment);
}

function loadBlobStoreConfig(environment: NodeJS.ProcessEnv): BlobStoreConfig {
  const { BLOB_DIRECTORY, S3_ENDPOINT } = environment;
  if (Boolean(BLOB_DIRECTORY) === Boolean(S3_ENDPOINT)) {
    throw new Error('Invalid configuration: set exactly one of BLOB_DIRECTORY and S3_ENDPOINT');
  }
  return BLOB_DIRECTORY ? { directory: BLOB_DIRECTORY } : loadS3Options(environment);
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return { ...parseEnvironment(productionEnvironmentSchema, environment), blobStore: loadBlobStoreConfig(environment) };
}
