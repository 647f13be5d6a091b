import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildSubquery, type SqlValue } from '../../db/queries.js';

export const firmSummarySchema = z
  .object({ id: z.string(), name: z.string(), slug: z.string(), logoUploadId: z.string().nullable() })
  .meta({ id: 'FirmSummary' });

export type FirmSummary = z.output<typeof firmSummarySchema>;

/**
 * Selects the fields that identify a firm beside its content, or null when `firmId` is null.
 * The enclosing query applies `buildFirmVisibilityCondition`.
 */
export function selectFirmSummary(firmId: SqlValue<string>): SQL<FirmSummary | null> {
  return buildSubquery(sql`
    select json_build_object(
      'id', summary_firm.id,
      'name', summary_firm.name,
      'slug', summary_firm.slug,
      'logoUploadId', summary_firm.logo_upload_id
    )
    from firms summary_firm where summary_firm.id = ${firmId}
  `);
}
