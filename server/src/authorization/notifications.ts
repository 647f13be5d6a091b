import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { applications, jobs } from '../db/schema/jobs.js';
import { notifications } from '../db/schema/notifications.js';
import { posts } from '../db/schema/posts.js';
import { questions } from '../db/schema/questions.js';
import { buildFirmAdminCondition, buildFirmVisibilityCondition } from './firms.js';
import { buildApplicationVisibilityCondition, buildJobVisibilityCondition } from './jobs.js';
import { buildMemberVisibilityCondition } from './members.js';
import { buildPostVisibilityCondition } from './posts.js';
import { buildQuestionVisibilityCondition } from './questions.js';

/** The notifications of `viewerId` whose actor and subject that member may still see. */
export function buildNotificationVisibilityCondition(viewerId: SqlValue<string>, now: SqlValue<Date>): SQL<boolean> {
  return sql`(
    ${notifications.recipientId} = ${viewerId}
    and ${buildMemberVisibilityCondition(viewerId, notifications.actorId)}
    and (${notifications.postId} is null or (
      select ${buildPostVisibilityCondition(viewerId, now)} from ${posts} where ${posts.id} = ${notifications.postId}
    ))
    and (${notifications.questionId} is null or (
      select ${buildQuestionVisibilityCondition(viewerId)} from ${questions} where ${questions.id} = ${notifications.questionId}
    ))
    and (${notifications.firmId} is null or ${buildFirmVisibilityCondition(notifications.firmId)})
    and (${notifications.kind} <> 'firm_join_request' or ${buildFirmAdminCondition(viewerId, notifications.firmId)})
    and (${notifications.jobId} is null or (
      select ${buildJobVisibilityCondition(viewerId)} from ${jobs} where ${jobs.id} = ${notifications.jobId}
    ))
    and (${notifications.applicationId} is null or (
      select ${buildApplicationVisibilityCondition(viewerId)}
      from ${applications} join ${jobs} on ${jobs.id} = ${applications.jobId}
      where ${applications.id} = ${notifications.applicationId}
    ))
  )`;
}
