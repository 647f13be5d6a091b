import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildJudgmentTextAccessCondition } from '../../authorization/judgments.js';
import type { SqlValue } from '../../db/queries.js';
import { judgments } from '../../db/schema/judgments.js';
import { practiceAreaSchema } from '../../utils/schemas.js';
import { MAX_CITED_BY_COUNT, selectCitedByCount } from '../citations/incoming.js';

/** The fields that every member may see, locked or not. */
export const judgmentListingSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    court: z.string(),
    decidedOn: z.string().describe('YYYY-MM-DD'),
    citation: z.string().nullable(),
    practiceAreas: z.array(practiceAreaSchema),
    isFree: z.boolean(),
    isLandmark: z.boolean(),
    isLocked: z.boolean(),
    citedByCount: z.number().describe(`Counting stops at ${MAX_CITED_BY_COUNT}`),
  })
  .meta({ id: 'JudgmentListing' });

type ColumnName = keyof z.output<typeof judgmentListingSchema> & keyof typeof judgments;

interface ListingSelection extends Pick<typeof judgments, ColumnName> {
  isLocked: SQL<boolean>;
  citedByCount: SQL<number>;
}

/** The select list of a `JudgmentListing`, for a query on `judgments`. */
export function selectJudgmentListing(viewerId: SqlValue<string>, now: SqlValue<Date>): ListingSelection {
  return {
    id: judgments.id,
    title: judgments.title,
    court: judgments.court,
    decidedOn: judgments.decidedOn,
    citation: judgments.citation,
    practiceAreas: judgments.practiceAreas,
    isFree: judgments.isFree,
    isLandmark: judgments.isLandmark,
    isLocked: sql`not ${buildJudgmentTextAccessCondition(viewerId, now)}`,
    citedByCount: selectCitedByCount(judgments.id),
  };
}
