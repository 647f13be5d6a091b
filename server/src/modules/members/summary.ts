import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildProPlanCondition } from '../../authorization/plans.js';
import { buildSubquery, type SqlValue } from '../../db/queries.js';
import { roleEnum } from '../../db/schema/users.js';

export const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });

export const memberSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    role: roleSchema,
    headline: z.string(),
    jurisdiction: z.string().nullable().describe('Null when the profile is limited to connections'),
    photoUploadId: z.string().nullable(),
    isVerified: z.boolean(),
    isPro: z.boolean(),
  })
  .meta({ id: 'MemberSummary' });

export type MemberSummary = z.output<typeof memberSummarySchema>;

/**
 * Selects the fields that identify a member beside their content. The enclosing query applies
 * `buildMemberVisibilityCondition`.
 */
export function selectMemberSummary(memberId: SqlValue<string>, now: SqlValue<Date>): SQL<MemberSummary> {
  return buildSubquery(sql`
    select json_build_object(
      'id', summary_user.id,
      'name', summary_user.name,
      'role', summary_user.role,
      'headline', summary_user.headline,
      'jurisdiction', case when summary_user.profile_visibility = 'public' then summary_user.jurisdiction end,
      'photoUploadId', (select photo.upload_id from profile_photos photo where photo.user_id = summary_user.id),
      'isVerified', summary_user.is_verified,
      'isPro', ${buildProPlanCondition(sql`summary_user.id`, now)}
    )
    from users summary_user where summary_user.id = ${memberId}
  `);
}
