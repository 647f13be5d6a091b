import { eq, sql, type SQL } from 'drizzle-orm';
import { judgments } from '../../db/schema/judgments.js';
import { idSchema } from '../../utils/schemas.js';

/** Matches the judgment whose record `id` or library id is `id`. */
export function buildJudgmentIdCondition(id: string): SQL {
  const hasExternalId = eq(judgments.externalId, id);
  return idSchema.safeParse(id).success ? sql`(${hasExternalId} or ${eq(judgments.id, id)})` : hasExternalId;
}
