import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { posts } from '../db/schema/posts.js';
import { buildConnectionCondition, buildMemberVisibilityCondition } from './members.js';

export function buildPostVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${buildMemberVisibilityCondition(viewerId, posts.authorId)}
    and (
      ${posts.visibility} = 'public'
      or ${posts.authorId} = ${viewerId}
      or ${buildConnectionCondition(viewerId, posts.authorId)}
    )
  )`;
}
