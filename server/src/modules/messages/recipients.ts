import { and, desc, eq, sql } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { connections } from '../../db/schema/relationships.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
} from '../../utils/pagination.js';
import { selectMemberSummary, type MemberSummary } from '../members/summary.js';
import type { RecipientQuery } from './schemas.js';

const hasMatchingName = sql`(
  select strpos(lower(unaccent(recipient.name)), lower(unaccent(${sql.placeholder('query')}))) > 0
  from users recipient where recipient.id = ${connections.userId}
)`;

const getRecipientsQuery = definePreparedQuery((db) =>
  db
    .select({ member: selectMemberSummary(connections.userId, nowPlaceholder), createdAt: connections.createdAt })
    .from(connections)
    .where(
      and(
        eq(connections.peerId, viewerIdPlaceholder),
        hasMatchingName,
        buildBeforeCursorCondition(connections.createdAt, connections.userId),
        buildMemberVisibilityCondition(viewerIdPlaceholder, connections.userId),
      ),
    )
    .orderBy(desc(connections.createdAt), desc(connections.userId))
    .limit(rowLimitPlaceholder)
    .prepare('list_message_recipients'),
);

/** The connections of `viewerId` whose name contains `query`, newest first. */
export async function listRecipients(
  { db, clock }: Context,
  viewerId: string,
  { query, ...page }: RecipientQuery,
): Promise<Page<MemberSummary>> {
  const parameters = { viewerId, query, now: clock.getNow(), ...getPageParameters(page) };
  const rows = await getRecipientsQuery(db).execute(parameters);
  const recipients = rows.map(({ member, createdAt }) => ({ ...member, createdAt }));
  return buildNewestFirstPage(recipients, page.limit);
}
